const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const ROLES_FROM_THE_TOP = [
  'app',
  'components',
  'hooks',
  'context',
  'storage',
  'audio',
  'course',
  'i18n',
  'styles',
  'models',
];

const importsRunDownwards = ROLES_FROM_THE_TOP.slice(1).map((role, index) => ({
  files: [`src/${role}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lodash',
            message: "Import one function, as 'lodash/shuffle': Metro bundles the whole index.",
          },
        ],
        patterns: [
          {
            group: ROLES_FROM_THE_TOP.slice(0, index + 1).map((above) => `@/${above}/*`),
            message: 'Imports run downwards only.',
          },
          ...(role === 'models'
            ? [{ regex: '^@?(react|expo)', message: 'Rules are free of React and Expo.' }]
            : []),
        ],
      },
    ],
  },
}));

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
  ...importsRunDownwards,
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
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
]);
