// Each color of the palette as a text style.

import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';

import { PALETTES } from './colors';

export const TEXT_COLORS = mapValues(PALETTES, (palette) =>
  StyleSheet.create(mapValues(palette, (color) => ({ color }))),
);
