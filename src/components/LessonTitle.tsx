// A lesson's number and title. It goes inside a Label.

import type { ReactElement } from 'react';

import type { Lesson } from '@/models/content';

import { Translated } from './Translated';

export function LessonTitle({ lesson }: { lesson: Lesson }): ReactElement {
  return <Translated texts={lesson.titles} render={(title) => `${lesson.number}. ${title}`} />;
}
