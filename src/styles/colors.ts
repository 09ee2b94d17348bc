// The palette for colour props. Classes read the same file through tailwind-palette.js.

import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type Palette = (typeof palette)['light'];
export type ColorRole = keyof Palette;

export const PALETTES: Record<Scheme, Palette> = palette;
