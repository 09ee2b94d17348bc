// How much the learner has enlarged the browser's text.

const DEFAULT_ROOT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;

export function useSystemTextScale(): number {
  return scale;
}
