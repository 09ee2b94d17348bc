// Phones enlarge text by themselves.

export const MANUAL_TEXT_SCALE: number = 1;
