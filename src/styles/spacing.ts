// The distances that code needs as figures, to place a list's rows or to fit a text.

// Each side by its name, as the list's web build knows no `paddingHorizontal`.
export const PAGE_SPACING = { gap: 8, paddingTop: 10, paddingBottom: 10, paddingLeft: 16, paddingRight: 16 };

/** From the screen's edge to a card's text: the page's margin, and the card's border and padding. */
export const CARD_INSET_PX = PAGE_SPACING.paddingLeft + 1 + 14;

/** On a wider screen, lines would be too long to read. */
export const WIDEST_PAGE_PX = 640;

export const CONTROL_PX = 44;
