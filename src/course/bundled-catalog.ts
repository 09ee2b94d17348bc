// The outline of the shipped course.

import books from '@/assets/content/books.json';
import lessons from '@/assets/content/lessons.json';
import mergedIds from '@/assets/content/merged-ids.json';

import { createCatalog } from './catalog';

export const bundledCatalog = createCatalog(books, lessons, mergedIds);
