// Reads the colours that the browser painted.

import type { Page } from '@playwright/test';

/** The colour of each piece of text, and of the ground behind it. */
export function paintedTexts(page: Page): Promise<{ color: string; ground: string; isArabic: boolean }[]> {
  return page.locator('body *').evaluateAll((elements) => {
    function groundOf(element: Element | null): string {
      const color = element ? getComputedStyle(element).backgroundColor : 'rgb(255, 255, 255)';
      return element && color.startsWith('rgba') ? groundOf(element.parentElement) : color;
    }
    return elements
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => [...element.childNodes].some((node) => node instanceof Text))
      .map((element) => ({
        color: getComputedStyle(element).color,
        ground: groundOf(element),
        isArabic: element.closest('[lang=ar]') !== null,
      }));
  });
}
