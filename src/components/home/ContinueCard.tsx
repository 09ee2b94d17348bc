// The top of Home: the lesson to go on with, and the review of words that are due.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useRecords } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { useStudyPlace } from '@/hooks/use-study-place';
import { useToday } from '@/hooks/use-today';
import { canQuiz } from '@/models/quiz';
import { reviewScope } from '@/models/quiz-scopes';
import { dueWordIds } from '@/models/schedule';
import { useStack } from '@/navigation/routes';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Label } from '../ui/Label';

import { NextLesson } from './NextLesson';

export function ContinueCard(): ReactElement {
  const { catalog } = useServices();
  const { today } = useMenus();
  const stack = useStack();
  const startQuiz = useStartQuiz();
  const place = useStudyPlace();
  const schedules = useRecords((records) => records.schedules);
  const hasStudied = useRecords((records) => records.lastLessonId !== null);
  const dueIds = dueWordIds(schedules, useToday());
  const isAtStart = !hasStudied && place?.wordId === catalog.lessons[0]?.wordIds[0];

  return (
    <Card look="featured" className="px-3.5 pb-3">
      {place ? (
        <NextLesson place={place} />
      ) : (
        <Label size="title" weight="bold" style={{ paddingVertical: 16 }}>
          {today.courseKnown}
        </Label>
      )}
      <Columns>
        {canQuiz(dueIds.length) ? (
          <Button
            testID="review-start"
            label={today.review(dueIds.length)}
            onPress={() => startQuiz(reviewScope(dueIds, catalog.lessons))}
          />
        ) : null}
        {place ? (
          <Button
            testID="continue-lesson"
            look="filled"
            label={isAtStart ? today.start : today.continue}
            onPress={() =>
              stack.navigate('Lesson', { lessonId: place.lessonId, openAt: { part: place.part } })
            }
          />
        ) : null}
      </Columns>
    </Card>
  );
}
