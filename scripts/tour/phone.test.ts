import { execFileSync } from 'node:child_process';

// Jest hides the process's events from a test, so each launch gets a process of its own.
function launch(code) {
  const program = `
    const { createPhone } = require('./phone');
    const run = (globals) => require('node:vm').runInContext(
      'RN$AppRegistry = { runApplication() {' + ${JSON.stringify(code)} + '} }', globals);
    const bundle = { platform: 'ios', resources: new Set(['held.ttf']), run, symbolicate: String };
    const phone = createPhone(bundle, new Map(), 0);
    phone.act(phone.start, 100).then(() => console.log('passed'), (error) => console.log(error.message));`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', program], {
    cwd: __dirname,
  }).toString();
}

test('a launch without an error passes', () => {
  expect(launch('expo.modules.ExpoAsset.downloadAsync("held.ttf")')).toBe('passed\n');
});

test.each([
  ['a call that only a browser has', 'document.title', 'document is not defined'],
  ['a part of Intl that Hermes lacks', 'new Intl.PluralRules()', 'not a constructor'],
  ['a throw in a timer', 'setTimeout(() => localStorage, 50)', 'localStorage is not defined'],
  ['an unhandled rejection', 'expo.modules.ExpoAsset.downloadAsync("lost.ttf")', 'not in the export'],
  ['a console error', 'nativeLoggingHook("logged", 3)', 'logged'],
])('%s fails the launch', (_fault, code, message) => {
  expect(launch(code)).toContain(message);
});
