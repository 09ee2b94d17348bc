// Home's way into the marked words: the list, or their quiz in one tap.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useListSize, useSettings } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { canQuiz, questionCount } from '@/models/quiz';
import { useStack } from '@/navigation/routes';

import { LIST_ICONS } from '../list-icons';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Tappable } from '../ui/Tappable';

export function MarkedCard(): ReactElement {
  const menus = useMenus();
  const stack = useStack();
  const startQuiz = useStartQuiz();
  const [{ quizCount, quizDirection }] = useSettings();
  const size = useListSize('marked');
  const summary = `${menus.questions(questionCount(quizCount, size))} · ${menus.directions[quizDirection]}`;

  return (
    <View testID="marked-card" className="gap-2 rounded-card border border-brand bg-surface px-3.5 pb-3 pt-1">
      <Tappable
        className="flex-row items-center gap-2"
        onPress={() => stack.navigate('WordList', { kind: 'marked' })}
      >
        <Icon {...LIST_ICONS.marked} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Label size="title" className="shrink font-bold">
            {menus.sources.marked}
          </Label>
          <Label size="caption" tone="soft">
            {menus.words(size)}
          </Label>
        </View>
        <Icon name="forward" color="soft" size={20} />
      </Tappable>
      <Button
        testID="marked-quiz-start"
        look="filled"
        label={menus.quiz.marked}
        disabled={!canQuiz(size)}
        onPress={() => startQuiz('marked')}
      />
      <Hint>{canQuiz(size) ? summary : menus.quiz.tooFewWords}</Hint>
      {size === 0 ? <Hint>{menus.list.empty.marked}</Hint> : null}
    </View>
  );
}
