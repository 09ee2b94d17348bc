// The outline of the shipped course.

import books from '@/assets/content/books.json';
import lessons from '@/assets/content/lessons.json';

import { createCatalog } from './catalog';

export const bundledCatalog = createCatalog(books, lessons);
