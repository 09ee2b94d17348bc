// Compiles global.css for phones, once a run. Tailwind cannot load inside a test, so the result travels in the environment.

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import tailwind from '@tailwindcss/postcss';
import postcss from 'postcss';

const { compile } = createRequire(import.meta.url)('react-native-css/compiler');

export default async function compilePhoneStyles({ rootDir }) {
  const from = resolve(rootDir, 'global.css');
  const { css } = await postcss([tailwind({ optimize: true })]).process(readFileSync(from), { from });
  process.env.PHONE_STYLES = JSON.stringify(
    compile(css, { filename: from, projectRoot: rootDir }).stylesheet(),
  );
}
