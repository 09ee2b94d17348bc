// The words that match a typed text.

import { useEffect, type ReactElement } from 'react';

import { afterDrawing } from '@/context/deferred';
import { useLang, useMenus } from '@/context/presentation-context';
import { useLexicon } from '@/hooks/use-lexicon';

import { Announcement } from '../ui/Announcement';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

import { WordList } from './WordList';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { search, words } = useMenus();
  const find = useLexicon().searchIn(useLang());
  // A script's first search indexes the course, so that is done while the keyboard rises.
  useEffect(() => afterDrawing(() => ['a', 'ا'].forEach((letter) => find(letter))), [find]);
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
