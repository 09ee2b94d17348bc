// The head of Marked, Favorites and Difficult: the count, the ways to practise, and the order.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useListSize } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { LIST_ORDERS, type ListKind, type ListOrder } from '@/models/word-lists';

import { PracticeButtons } from './PracticeButtons';
import { Label } from '../ui/Label';
import { Pills } from '../ui/Pills';

type ListToolbarProps = {
  kind: ListKind;
  order: ListOrder;
  onOrder: (order: ListOrder) => void;
  onFlashcards: () => void;
};

export function ListToolbar({ kind, order, onOrder, onFlashcards }: ListToolbarProps): ReactElement {
  const menus = useMenus();
  const size = useListSize(kind);
  const startQuiz = useStartQuiz();
  return (
    <View className="gap-2.5 pb-1">
      <Label size="title" className="font-bold">
        {menus.words(size)}
      </Label>
      <PracticeButtons
        wordCount={size}
        quizLabel={menus.quiz.title}
        onFlashcards={onFlashcards}
        onQuiz={() => startQuiz(kind)}
      />
      <Pills
        name={menus.list.sort}
        options={LIST_ORDERS}
        value={order}
        label={(option) => menus.list.orders[option]}
        onChange={onOrder}
      />
    </View>
  );
}
