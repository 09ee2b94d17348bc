import { join } from 'node:path';

import { placesIn, takeInventory } from './inventory';
import { findMismatches } from './mismatches';

test('the committed clips are those that the course wants', () => {
  const inventory = takeInventory(placesIn(join(__dirname, '../..')));
  expect(inventory.wanted.length).toBeGreaterThan(0);
  expect(findMismatches(inventory).slice(0, 20)).toEqual([]);
});
