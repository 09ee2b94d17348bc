import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, StyleSheet } from 'react-native';
import ts from 'typescript';

import { ArabicText } from '@/components/ArabicText';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/styled';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { en } from '@/i18n/en';
import { openSettings, press, renderApp, settle } from '@/testing/render-app';

import { applyTheme } from './apply-theme';
import { PALETTES } from './colors';
import { typographyAt } from './typography';

const stylesheet = JSON.parse(process.env.PHONE_STYLES);

function styleOf(className) {
  render(<View testID="box" className={className} />);
  return StyleSheet.flatten(screen.getByTestId('box').props.style) ?? {};
}

/** The compiler shortens #ffffff to #fff. */
const asCompiled = (color) => color.replace(/^#(.)\1(.)\2(.)\3$/, '#$1$2$3');

/** The words of every string in a className, and of any other string that holds a known class with a dash. */
function classesIn(file) {
  const compiled = new Set(stylesheet.s.map(([name]) => name));
  const found = [];
  function visit(node, isInClassName) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      const words = node.text.split(/\s+/).filter(Boolean);
      const holdsClasses = isInClassName || words.some((word) => word.includes('-') && compiled.has(word));
      found.push(...(holdsClasses ? words : []));
    }
    const isClassName = ts.isJsxAttribute(node) && /className$/i.test(node.name.text);
    const isLookup = ts.isBinaryExpression(node) || ts.isElementAccessExpression(node);
    ts.forEachChild(node, (child) => visit(child, (isInClassName || isClassName) && !isLookup));
  }
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest), false);
  return found;
}

afterEach(() => act(async () => applyTheme('system')));

test('every class in the source gives a style on a phone', () => {
  const source = join(__dirname, '..');
  const files = readdirSync(source, { recursive: true }).filter((file) => /(?<!\.test)\.tsx$/.test(file));
  const classes = new Set(files.flatMap((file) => classesIn(join(source, file))));
  expect(classes).toContain('rounded-card');
  const isDropped = (name) => {
    const values = Object.values(styleOf(name));
    return values.length === 0 || values.some((value) => value === undefined || Number.isNaN(value));
  };
  expect([...classes].filter(isDropped)).toEqual([]);
});

test.each([
  ['min-h-11 min-w-11', { minHeight: 44, minWidth: 44 }],
  ['rounded-card border', { borderRadius: 10, borderWidth: 1 }],
  ['border-t', { borderTopWidth: 1 }],
  ['gap-2.5 p-4', { gap: 10, padding: 16 }],
  ['w-full max-w-full', { width: '100%', maxWidth: '100%' }],
  ['font-bold', { fontWeight: 700 }],
  ['text-center', { textAlign: 'center' }],
])('%s is %j', (className, style) => {
  expect(styleOf(className)).toMatchObject(style);
});

test.each(['light', 'dark'])('colour classes give the %s palette', async (scheme) => {
  render(<View testID="box" className="bg-page text-ink" />);
  await act(async () => applyTheme(scheme));
  const { page, ink } = PALETTES[scheme];
  expect(screen.getByTestId('box')).toHaveStyle({
    backgroundColor: asCompiled(page),
    color: asCompiled(ink),
  });
});

test('the theme of Settings reaches the phone and the open screen', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ settings: { theme: 'dark' } });
  await openSettings();
  const title = screen.getByRole('heading', { name: en.settings.title });
  expect(title).toHaveStyle({ color: PALETTES.dark.ink });
  await press(en.settings.themes.light, 'radio');
  expect(title).toHaveStyle({ color: PALETTES.light.ink });
  await press(en.settings.themes.system, 'radio');
  expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'light', 'unspecified']);
});

test("the navigation bar's buttons follow the chosen theme, and not the phone's", async () => {
  await renderApp({ settings: { theme: 'dark' } });
  const ink = () => screen.UNSAFE_getByType('NavigationBar').props.style;
  expect(ink()).toBe('light');
  await openSettings();
  await press(en.settings.themes.light, 'radio');
  expect(ink()).toBe('dark');
});

test('a screen fills a phone, and is at most 640 wide on a tablet', async () => {
  await renderApp();
  const styles = screen.UNSAFE_getAllByType('View').map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles).toContainEqual(expect.objectContaining({ width: '100%', maxWidth: 640 }));
});

test('Arabic keeps both its classes and its style', () => {
  render(<ArabicText size="row">أُمٌّ</ArabicText>);
  expect(screen.getByText('أُمٌّ')).toHaveStyle({
    ...typographyAt(1).arabic.row,
    textAlign: 'right',
    color: PALETTES.light.ink,
  });
});

// Yoga never measures a row's only flexible child if it both grows and shrinks, so nothing would wrap for it.
test("a section's caption does not shrink beside its actions", () => {
  render(<Section caption="Missed" actions={<View />} />);
  expect(screen.getByText('Missed')).toHaveStyle({ flexGrow: 1 });
  expect(screen.getByText('Missed')).not.toHaveStyle({ flexShrink: 1 });
});

test('a control is as large as a thumb, and its classes add to its own style', () => {
  render(<IconButton icon="play" label="Play" className="min-h-12" onPress={() => {}} />);
  expect(screen.getByRole('button')).toHaveStyle({ minWidth: 44, minHeight: 48, alignItems: 'center' });
});

test('a control dims while pressed, and is not mounted anew when its classes change', async () => {
  const control = (className) => <Tappable className={className} onPress={() => {}} />;
  render(control('bg-surface'));
  const button = screen.getByRole('button');
  screen.rerender(control('border border-good bg-goodwash'));
  expect(screen.getByRole('button')).toBe(button);
  const finger = { nativeEvent: {}, currentTarget: { measure() {} }, persist() {} };
  fireEvent(button, 'responderGrant', finger);
  expect(button).toHaveStyle({ opacity: 0.6, backgroundColor: PALETTES.light.goodwash });
  fireEvent(button, 'responderRelease', finger);
  await settle();
  expect(button).not.toHaveStyle({ opacity: 0.6 });
});
