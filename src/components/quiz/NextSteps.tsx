// The ways on from a result. The most useful one is filled, and nearest the thumb.

import type { ComponentProps, ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useWordStates } from '@/hooks/use-records';
import { placeToStudy } from '@/models/parts';
import { ownLessonId } from '@/models/quiz';
import { planNextRound, planToRepeatMissed, type RoundEnd } from '@/models/rounds';
import { useStack } from '@/navigation/routes';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Footer } from '../ui/Footer';

type NextStepsProps = { end: RoundEnd; leftIds: readonly string[] };

/** Another round while words are left to learn, and then a lesson's next part or the next lesson. */
function useWayOnward({ end, leftIds }: NextStepsProps): ComponentProps<typeof Button> | null {
  const { catalog } = useServices();
  const { result } = useMenus();
  const stack = useStack();
  const states = useWordStates();
  if (leftIds.length > 0) {
    const onPress = (): void => stack.replace('Quiz', planNextRound(end, leftIds));
    return { testID: 'next-round', label: result.nextRound, onPress };
  }

  const lessonId = ownLessonId(end.plan);
  const place =
    lessonId && placeToStudy(catalog.lessons, states, { lessonId, after: end.plan.wordIds.at(-1) });
  if (!place) {
    return null;
  }
  return {
    testID: 'next-place',
    label: place.lessonId === lessonId ? result.nextPart : result.nextLesson,
    onPress: () => stack.popTo('Lesson', { lessonId: place.lessonId, openAt: { part: place.part } }),
  };
}

export function NextSteps(props: NextStepsProps): ReactElement {
  const { result, done } = useMenus();
  const stack = useStack();
  const onward = useWayOnward(props);
  const hasMisses = props.end.missedIds.length > 0;
  return (
    <Footer>
      <Columns>
        <Button
          look={hasMisses || onward ? 'outlined' : 'filled'}
          label={done}
          onPress={() => stack.goBack()}
        />
        {onward ? <Button look={hasMisses ? 'outlined' : 'filled'} {...onward} /> : null}
      </Columns>
      {hasMisses ? (
        <Button
          look="filled"
          label={result.repeatMissed}
          onPress={() => stack.replace('Quiz', planToRepeatMissed(props.end))}
        />
      ) : null}
    </Footer>
  );
}
