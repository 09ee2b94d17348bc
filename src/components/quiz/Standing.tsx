// Where a round leaves the learner: the lesson's bar, and how many words are left to learn.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { ownLessonId, type QuizPlan } from '@/models/quiz';

import { LessonTitle } from '../LessonTitle';
import { ProgressSummary } from '../ProgressSummary';
import { Card } from '../ui/Card';
import { Label } from '../ui/Label';

type StandingProps = { plan: QuizPlan; leftCount: number; isPerfect: boolean };

export function Standing({ plan, leftCount, isPerfect }: StandingProps): ReactElement {
  const { catalog } = useServices();
  const { result } = useMenus();
  const lessonId = ownLessonId(plan);
  const lesson = lessonId === undefined ? null : catalog.lesson(lessonId);
  const noneLeft = plan.occasion === 'part' ? result.partKnown : result.noneLeft;
  return (
    <Card look="featured" className="gap-0.5 px-3.5 py-3">
      {lesson ? (
        <ProgressSummary className="pb-2" title={<LessonTitle lesson={lesson} />} wordIds={lesson.wordIds} />
      ) : null}
      {isPerfect ? (
        <Label tone="good" weight="semibold">
          {result.noneMissed}
        </Label>
      ) : null}
      <Label>{leftCount > 0 ? result.left(leftCount) : noneLeft}</Label>
    </Card>
  );
}
