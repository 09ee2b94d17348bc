// Turns the palette into classes such as `bg-page` that follow the theme.

const mapKeys = require('lodash/mapKeys');
const mapValues = require('lodash/mapValues');
const plugin = require('tailwindcss/plugin');

const { light, dark } = require('./src/styles/palette.json');

const variables = (colors) => mapKeys(colors, (_, role) => `--${role}`);

module.exports = plugin(
  ({ addBase }) =>
    addBase({
      ':root': variables(light),
      // Phones read only a plain :root in this query. The web cannot switch the query, so it uses the attribute.
      '@media (prefers-color-scheme: dark)': { ':root': variables(dark) },
      ':root[data-theme="light"]': variables(light),
      ':root[data-theme="dark"]': variables(dark),
    }),
  { theme: { extend: { colors: mapValues(light, (_, role) => `var(--${role})`) } } },
);
