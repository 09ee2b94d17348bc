// One book of the builder's lesson tree.

import { useState, type ReactElement } from 'react';

import { useLang, useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useIsCramped } from '@/hooks/use-screen-room';
import type { Book } from '@/models/content';
import { localize } from '@/models/language';
import { checkedState } from '@/models/selection';

import { LessonTitle } from '../LessonTitle';
import { Translated } from '../Translated';
import { GroupRow } from '../ui/GroupRow';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';
import { View } from '../ui/styled';

type BookBranchProps = { book: Book; selected: ReadonlySet<number>; onToggle: (lessonIds: number[]) => void };

export function BookBranch({ book, selected, onToggle }: BookBranchProps): ReactElement {
  const { catalog } = useServices();
  const menus = useMenus();
  const title = localize(book.titles, useLang()).text;
  const isCramped = useIsCramped();
  const [isOpen, setIsOpen] = useState(false);
  const lessons = catalog.lessonsOf(book.id);
  const quizzableIds = lessons.filter((lesson) => lesson.wordIds.length > 0).map((lesson) => lesson.id);

  return (
    <RowGroup>
      <View className="flex-row items-center pr-1">
        <GroupRow
          kind="checkbox"
          className="flex-1"
          label={<Translated texts={book.titles} />}
          value={menus.words(catalog.wordIdsOf(book.id).length)}
          checked={checkedState(selected, quizzableIds)}
          onPress={() => onToggle(quizzableIds)}
        />
        <IconButton
          icon={isOpen ? 'collapse' : 'expand'}
          color="brand"
          label={`${title}: ${menus.sources.lessons}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {(isOpen ? lessons : []).map((lesson) => (
        <GroupRow
          key={lesson.id}
          kind="checkbox"
          className={isCramped ? '' : 'ml-4'}
          label={<LessonTitle lesson={lesson} />}
          value={lesson.wordIds.length > 0 ? menus.words(lesson.wordIds.length) : menus.reviewLesson}
          disabled={lesson.wordIds.length === 0}
          checked={selected.has(lesson.id)}
          onPress={() => onToggle([lesson.id])}
        />
      ))}
    </RowGroup>
  );
}
