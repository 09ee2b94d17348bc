const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const ROLES_FROM_THE_TOP = [
  'app',
  'components',
  'hooks',
  'navigation',
  'context',
  'storage',
  'audio',
  'course',
  'i18n',
  'styles',
  'models',
];

// The rule resolves each import to its file, so it sees relative ones too.
const importsRunDownwards = ROLES_FROM_THE_TOP.slice(1).map((role, index) => ({
  target: `src/${role}`,
  from: ROLES_FROM_THE_TOP.slice(0, index + 1).map((above) => `src/${above}`),
  message: 'Imports run downwards only.',
}));

const WHOLE_LODASH = {
  name: 'lodash',
  message: "Import one function, as 'lodash/shuffle': Metro bundles the whole index.",
};
const WITHOUT_CLASSES = {
  name: 'react-native',
  importNames: ['Pressable', 'ScrollView', 'TextInput', 'View'],
  allowTypeImports: true,
  message: 'This one ignores className. Use Tappable, or the one of components/ui/styled.',
};
const REACT_AND_EXPO = { regex: '^@?(react|expo)', message: 'Rules are free of React and Expo.' };

const bannedClass = (pattern, message) =>
  ['Literal[value', 'TemplateElement[value.raw'].map((node) => ({
    selector: `${node}=${pattern}]`,
    message,
  }));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'test-results', 'android', 'ios', 'assets/content'] },
  expoConfig,
  { rules: { curly: ['error', 'all'] } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importsRunDownwards }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': ['error', { paths: [WHOLE_LODASH, WITHOUT_CLASSES] }],
      'no-restricted-syntax': [
        'error',
        ...bannedClass(
          '/(^| )leading-/',
          'Phones miscompute leading-* classes. Set lineHeight through style.',
        ),
        ...bannedClass(
          '/(^| )(uppercase|capitalize|small-caps)( |$)/',
          'Changing case turns Turkish i into I.',
        ),
        {
          selector: 'Identifier[name=/^to(Locale)?UpperCase$/]',
          message: 'Changing case turns Turkish i into I.',
        },
      ],
    },
  },
  { files: ['src/components/ui/{styled.ts,Tappable.tsx}'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/models/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [WHOLE_LODASH], patterns: [REACT_AND_EXPO] }] },
  },
]);
