// Where to go on, the books, the marked words, and the way to everything else.

import type { ReactElement } from 'react';

import { BookCard } from '@/components/home/BookCard';
import { ContinueCard } from '@/components/home/ContinueCard';
import { ListTile } from '@/components/home/ListTile';
import { MarkedCard } from '@/components/home/MarkedCard';
import { Tile } from '@/components/home/Tile';
import { Screen } from '@/components/Screen';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useStack } from '@/navigation/routes';

export function HomeScreen(): ReactElement {
  const { catalog } = useServices();
  const { appName, search, builder, conjugation, settings } = useMenus();
  const stack = useStack();
  return (
    <Screen
      title={appName}
      trailing={
        <IconButton
          testID="search-open"
          icon="search"
          label={search.title}
          onPress={() => stack.navigate('Search')}
        />
      }
    >
      <Page>
        <ContinueCard />
        {catalog.books.map((book) => (
          <BookCard key={book.id} book={book} />
        ))}
        <MarkedCard />
        <Columns>
          <ListTile kind="favorites" />
          <ListTile kind="difficult" />
        </Columns>
        <Columns>
          <Tile icon="quiz" title={builder.title} onPress={() => stack.navigate('QuizBuilder')} />
          <Tile icon="table" title={conjugation.title} onPress={() => stack.navigate('Conjugation')} />
          <Tile
            icon="settings"
            title={settings.title}
            onPress={() => stack.navigate('Tabs', { screen: 'Settings' })}
          />
        </Columns>
      </Page>
    </Screen>
  );
}
