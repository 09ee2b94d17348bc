// How many cards of a finished deck were known, and how many came again.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { deckSummary, type Deck } from '@/models/deck';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Footer } from '../ui/Footer';
import { Page } from '../ui/Page';
import { StatTile } from '../ui/StatTile';

export function DeckSummary({ deck, onDone }: { deck: Deck; onDone: () => void }): ReactElement {
  const { cards, done } = useMenus();
  const { known, again } = deckSummary(deck);
  return (
    <>
      <Page>
        <Columns>
          <StatTile figure={String(known)} caption={cards.knewIt} tone="good" />
          <StatTile figure={String(again)} caption={cards.again} tone="bad" />
        </Columns>
      </Page>
      <Footer>
        <Button look="filled" label={done} onPress={onDone} />
      </Footer>
    </>
  );
}
