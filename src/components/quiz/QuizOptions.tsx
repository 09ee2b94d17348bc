// A quiz's direction and count, which every later quiz starts with too.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useSettings } from '@/hooks/use-records';
import { DIRECTIONS } from '@/models/directions';
import { countToRemember } from '@/models/quiz';

import { Pills } from '../ui/Pills';
import { Section } from '../ui/Section';

import { CountPicker } from './CountPicker';

export function QuizOptions({ sourceSize }: { sourceSize: number }): ReactElement {
  const { builder, directions } = useMenus();
  const [{ quizDirection, quizCount }, changeSettings] = useSettings();
  return (
    <>
      <Section caption={builder.direction}>
        <Pills
          name={builder.direction}
          options={DIRECTIONS}
          value={quizDirection}
          label={(direction) => directions[direction]}
          onChange={(direction) => changeSettings({ quizDirection: direction })}
        />
      </Section>
      <Section caption={builder.count}>
        <CountPicker
          asked={quizCount}
          sourceSize={sourceSize}
          onChange={(picked) => changeSettings({ quizCount: countToRemember(quizCount, picked, sourceSize) })}
        />
      </Section>
    </>
  );
}
