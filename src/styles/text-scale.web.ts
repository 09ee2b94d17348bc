// Browsers leave px text alone, so the app applies their font size setting, as a phone would.

const DEFAULT_ROOT_PX = 16;

export const MANUAL_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;
