// The rule for a phone export: every clip, exactly the platform's fonts, and no two files under one Android name.

import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** A file that the bundle refers to. */
export type BundledAsset = { folder: string; name: string; type: string; isExported: boolean };

const ARABIC_FONT = 'NotoNaskhArabic_500Medium.ttf';

// iOS draws its icons with the system's symbols.
const FONTS: Record<Platform, string[]> = { android: [ARABIC_FONT, 'MaterialIcons.ttf'], ios: [ARABIC_FONT] };
const FONT_TYPES = ['ttf', 'otf'];

const fileName = ({ name, type }: BundledAsset): string => `${name}.${type}`;
const path = (asset: BundledAsset): string => `${asset.folder}/${fileName(asset)}`;

/** Android names a resource without its extension, capitals or punctuation, and keeps one file of each name. */
export function androidName({ folder, name }: BundledAsset): string {
  return `${folder}/${name}`
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

export function findExportFaults(platform: Platform, assets: BundledAsset[], clips: string[]): string[] {
  const exported = assets.filter((asset) => asset.isExported).map(fileName);
  const fonts = assets.filter((asset) => FONT_TYPES.includes(asset.type)).map(fileName);
  const clashes = Object.values(groupBy(assets, androidName)).filter((group) => group.length > 1);
  return [
    ...difference([...clips, ...FONTS[platform]], exported).map((file) => `${file} is missing.`),
    ...difference(fonts, FONTS[platform]).map((font) => `${font} is bundled but not used.`),
    ...clashes.map((group) => `${group.map(path).join(' and ')} get the same name on Android.`),
  ].map((fault) => `${platform}: ${fault}`);
}
