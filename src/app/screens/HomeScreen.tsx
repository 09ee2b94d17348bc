// The books, the marked words, and the way to everything else.

import type { ReactElement } from 'react';

import { ListTile } from '@/components/home/ListTile';
import { MarkedCard } from '@/components/home/MarkedCard';
import { Tile } from '@/components/home/Tile';
import { ProgressCard } from '@/components/ProgressCard';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { Columns } from '@/components/ui/Columns';
import { Page } from '@/components/ui/Page';
import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useStack } from '@/navigation/routes';

export function HomeScreen(): ReactElement {
  const { catalog } = useServices();
  const menus = useMenus();
  const stack = useStack();
  return (
    <Screen title={menus.appName}>
      <Page>
        {catalog.books.map(({ id, titles }) => (
          <ProgressCard
            key={id}
            testID="book-card"
            title={<Translated texts={titles} />}
            detail={menus.lessons(catalog.lessonsOf(id).length)}
            wordIds={catalog.wordIdsOf(id)}
            onPress={() => stack.navigate('Book', { bookId: id })}
          />
        ))}
        <MarkedCard />
        <Columns>
          <ListTile kind="favorites" />
          <ListTile kind="difficult" />
        </Columns>
        <Columns>
          <Tile
            icon={{ name: 'quiz', color: 'brand' }}
            title={menus.builder.title}
            onPress={() => stack.navigate('QuizBuilder')}
          />
          <Tile
            icon={{ name: 'table', color: 'brand' }}
            title={menus.conjugation.title}
            onPress={() => stack.navigate('Conjugation')}
          />
        </Columns>
        <Tile
          icon={{ name: 'settings', color: 'soft' }}
          title={menus.settings.title}
          onPress={() => stack.navigate('Tabs', { screen: 'Settings' })}
        />
      </Page>
    </Screen>
  );
}
