@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source('./src');
@import 'nativewind/theme';
@plugin './tailwind-palette.js';

/* In px, because 1rem is 14 on phones and 16 on the web. */
@theme {
  --spacing: 4px;
  --radius-card: 10px;
  --radius-chip: 24px;
}

/* The action sheet fades in where it is, instead of sliding. */
@media (prefers-reduced-motion: reduce) {
  [aria-modal] div {
    transform: none !important;
  }
}
