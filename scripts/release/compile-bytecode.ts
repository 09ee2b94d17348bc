// Compiles a bundle as a native release build does, with the `hermesc` that React Native brings.

import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import { promisify } from 'node:util';

const PROGRAMS: Record<string, string> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const program = PROGRAMS[`${process.platform} ${process.arch}`];

export const hasCompiler = program !== undefined;

/** Writes the bytecode beside the bundle, and gives its size in bytes. */
export async function compileBytecode(bundle: string): Promise<number> {
  const hermesc = require.resolve(`hermes-compiler/hermesc/${program}`);
  const output = bundle.replace(/\.js$/, '.hbc');
  await promisify(execFile)(hermesc, ['-O', '-w', '-emit-binary', '-out', output, bundle]);
  return statSync(output).size;
}
