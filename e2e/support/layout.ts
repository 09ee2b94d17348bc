// Measures what the browser drew: text that does not fit, and ink that leaves its box.

import { expect, type Locator, type Page } from '@playwright/test';

export type Box = { top: number; bottom: number; left: number; right: number };

export const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Call it before launch: the app reads the root font size once. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  await page.addInitScript((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${size}% }`);
    document.adoptedStyleSheets = [sheet];
  }, percent);
}

export function boxesOf(elements: Locator): Promise<Box[]> {
  return elements.evaluateAll((all) =>
    all.map((element) => {
      const { top, bottom, left, right } = element.getBoundingClientRect();
      return { top, bottom, left, right };
    }),
  );
}

/** How much of the open screen is out of view until it is scrolled. */
export function pixelsToScroll(page: Page): Promise<number> {
  return page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements
        .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
        .reduce((sum, { scrollHeight, clientHeight }) => sum + scrollHeight - clientHeight, 0),
    );
}

/** Runs in the page. */
function findLayoutFaults(): string[] {
  // What the page's and a card's padding and border leave. A wider word has to break in any layout.
  const widestLine = innerWidth - 2 * (16 + 14 + 1);
  const selectionIcon = 24 + 12;
  const slack = 1.5;
  const faults = new Set<string>();

  function sticksOut(box: DOMRect, parent: Element): boolean {
    let mayOverhang = false;
    for (let frame: Element | null = parent; frame; frame = frame.parentElement) {
      const { display, overflowY, position } = getComputedStyle(frame);
      const { left, right, top, bottom, width } = frame.getBoundingClientRect();
      mayOverhang ||= overflowY === 'auto' || overflowY === 'scroll';
      const sideways = box.left < left - slack || box.right > right + slack;
      // A font's own height, which is what is measured, reaches a little past its letters.
      const blank = box.height / 10;
      const upOrDown = !mayOverhang && (box.top + blank < top || box.bottom - blank > bottom);
      if (display !== 'inline' && width > 0 && (sideways || upOrDown)) {
        return true;
      }
      // A badge sits on its card's edge, and has only its own box to keep to.
      mayOverhang ||= position === 'absolute';
      if (position === 'fixed') {
        return false;
      }
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement;
    if (!parent?.checkVisibility({ opacityProperty: true }) || parent.closest('[aria-hidden=true]')) {
      continue;
    }
    // A soft hyphen is no letter, so a word may break there.
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{M}\p{N}%]+/gu)) {
      const range = new Range();
      // The browser counts a drawn hyphen as part of the letter after it.
      range.setStart(node, node.textContent?.[index - 1] === '\u00ad' ? index + 1 : index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter((part) => part.width > 0);
      const isBroken = new Set(parts.map((part) => Math.round(part.top))).size > 1;
      const room = widestLine - (parent.closest('[role=checkbox]') ? selectionIcon : 0);
      if (isBroken && parts.reduce((sum, part) => sum + part.width, 0) < room - parts.length * slack) {
        faults.add(`"${word}" breaks in the middle`);
      }
      if (parts.some((part) => sticksOut(part, parent))) {
        faults.add(`"${word}" leaves its box`);
      }
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) {
    faults.add('the page scrolls sideways');
  }
  return [...faults];
}

/** Checks the open screen on both phones, and goes on after a fault so that one run shows them all. */
export async function expectToFitPhones(page: Page, stop: string): Promise<void> {
  // Starting with the present size saves one resize a stop.
  const isSmall = page.viewportSize()?.width === SMALL_PHONE.width;
  for (const phone of isSmall ? [SMALL_PHONE, LARGE_PHONE] : [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(phone);
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutFaults), { message: `${stop} at ${phone.width} px`, timeout: 3000 })
      .toEqual([]);
  }
}

/** Puts `word` in an Arabic text's place, and gives the least distance from its ink to the edge of the box. */
export function roomAroundInk(arabicText: Locator, word: string): Promise<number> {
  return arabicText.evaluate((element, shown) => {
    element.textContent = shown;
    const range = new Range();
    range.selectNodeContents(element);
    const line = range.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    const { fontSize, fontFamily } = getComputedStyle(element);
    const pen = new OffscreenCanvas(1, 1).getContext('2d') as OffscreenCanvasRenderingContext2D;
    pen.font = `${fontSize} ${fontFamily}`;
    const ink = pen.measureText(shown);
    const baseline = line.top + ink.fontBoundingBoxAscent;
    return Math.min(
      baseline - ink.actualBoundingBoxAscent - box.top,
      box.bottom - baseline - ink.actualBoundingBoxDescent,
      line.left - ink.actualBoundingBoxLeft - box.left,
      box.right - line.left - ink.actualBoundingBoxRight,
    );
  }, word);
}
