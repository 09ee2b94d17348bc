// The words that match a typed text.

import type { ReactElement } from 'react';

import { useLang, useMenus } from '@/context/presentation-context';
import { useLexicon } from '@/hooks/use-lexicon';

import { WordList } from './WordList';
import { Announcement } from '../ui/Announcement';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { search, words } = useMenus();
  const find = useLexicon().searchIn(useLang());
  const wordIds = query ? find(query) : [];
  return (
    <>
      {wordIds.length > 0 ? (
        <WordList showsLesson wordIds={wordIds} listKey={query} />
      ) : (
        <Page>
          <EmptyState
            icon={{ name: 'search', color: 'soft' }}
            message={query ? search.noMatch : search.hint}
          />
        </Page>
      )}
      <Announcement message={query ? words(wordIds.length) : null} />
    </>
  );
}
