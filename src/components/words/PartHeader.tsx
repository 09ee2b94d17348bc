// The heading of a lesson's part, with its count and its quiz.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useKnownCount } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import type { Lesson } from '@/models/content';
import { partsOf } from '@/models/parts';
import { partScope } from '@/models/quiz-scopes';

import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';

import type { ListItem } from './WordList';

type PartHeaderProps = { lessonId: number; wordIds: readonly string[]; part: number; partCount: number };

function PartHeader({ lessonId, wordIds, part, partCount }: PartHeaderProps): ReactElement {
  const menus = useMenus();
  const startQuiz = useStartQuiz();
  const known = useKnownCount(wordIds);
  return (
    <Section
      testID="part-header"
      caption={`${menus.partOf(part + 1, partCount)} · ${menus.shortKnownOf(known, wordIds.length)}`}
      actions={
        <Chip
          testID="part-quiz-start"
          label={menus.quiz.thisPart}
          onPress={() => startQuiz(partScope(lessonId, wordIds))}
        />
      }
    />
  );
}

/** A lesson's words, with a heading before each part if it has several. */
export function inParts({ id, wordIds }: Lesson): readonly ListItem[] {
  const parts = partsOf(wordIds);
  if (parts.length === 1) {
    return wordIds;
  }
  return parts.flatMap((ids, part) => [
    { part, heading: <PartHeader lessonId={id} wordIds={ids} part={part} partCount={parts.length} /> },
    ...ids,
  ]);
}
