// The addresses under which a native build holds an export's clips and fonts.

import { androidName, type BundledAsset, type Platform } from '../../release/export-faults';

export const APP_FOLDER = 'file:///app';

const ADDRESSES: Record<Platform, (asset: BundledAsset) => string> = {
  android: (asset) => androidName(asset).replace(/^_assets_/, ''),
  ios: ({ folder, name, type }) => `${APP_FOLDER}${folder}/${name}.${type}`,
};

export function addressesOf(assets: BundledAsset[], platform: Platform): Set<string> {
  return new Set(assets.filter((asset) => asset.isExported).map(ADDRESSES[platform]));
}
