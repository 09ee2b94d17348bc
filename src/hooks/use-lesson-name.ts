// "Book 1 · Lesson 3" in the chosen language.

import { useLang, useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { localize } from '@/models/language';

export function useLessonName(lessonId: number): string {
  const { catalog } = useServices();
  const { bookId, number } = catalog.lesson(lessonId);
  return `${localize(catalog.book(bookId).titles, useLang()).text} · ${useMenus().lesson(number)}`;
}
