// A book, with its number in Arabic and its progress.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useIsCramped } from '@/hooks/use-screen-room';
import type { Book } from '@/models/content';
import { inArabicDigits } from '@/models/mixed-script';
import { useStack } from '@/navigation/routes';

import { ArabicText } from '../ArabicText';
import { ProgressSummary } from '../ProgressSummary';
import { Translated } from '../Translated';
import { TappableCard } from '../ui/Card';
import { View } from '../ui/styled';

export function BookCard({ book }: { book: Book }): ReactElement {
  const { catalog } = useServices();
  const menus = useMenus();
  const stack = useStack();
  const isCramped = useIsCramped();
  return (
    <TappableCard
      testID="book-card"
      className="flex-row items-center gap-3 px-3.5 py-2.5"
      onPress={() => stack.navigate('Book', { bookId: book.id })}
    >
      <View aria-hidden className="h-12 w-12 justify-center rounded-card bg-fill">
        <ArabicText
          size={isCramped ? 'inline' : 'choice'}
          tone="onfill"
          align="center"
          style={{ marginVertical: -24 }}
        >
          {inArabicDigits(book.order)}
        </ArabicText>
      </View>
      <ProgressSummary
        className="flex-1"
        title={<Translated texts={book.titles} />}
        detail={menus.lessons(catalog.lessonsOf(book.id).length)}
        wordIds={catalog.wordIdsOf(book.id)}
      />
    </TappableCard>
  );
}
