import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readExport } from './read-export';

const registration = (name, hash) =>
  `registerAsset({__packager_asset:!0,httpServerLocation:"/assets/audio",scales:[1],hash:"${hash}",name:"${name}",type:"mp3",fileHashes:["${hash}"]})`;

let directory;
beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'export-'));
  const ios = { bundle: 'index.js', assets: [{ path: 'assets/aa' }, { path: 'assets/bb' }] };
  mkdirSync(join(directory, 'assets'));
  writeFileSync(join(directory, 'assets/aa'), 'sound');
  writeFileSync(join(directory, 'metadata.json'), JSON.stringify({ fileMetadata: { ios } }));
  writeFileSync(
    join(directory, 'index.js'),
    [registration('w1', 'aa'), registration('w2', 'aa'), registration('w3', 'bb')].join(';'),
  );
});
afterAll(() => rmSync(directory, { recursive: true }));

test('finds every name, also of clips that share a file, and tells which file is absent', () => {
  const clip = { folder: '/assets/audio', type: 'mp3' };
  expect(readExport(directory, 'ios')).toEqual([
    { ...clip, name: 'w1', isExported: true },
    { ...clip, name: 'w2', isExported: true },
    { ...clip, name: 'w3', isExported: false },
  ]);
});

test('names a platform that was not exported', () => {
  expect(() => readExport(directory, 'android')).toThrow('holds no export for android');
});
