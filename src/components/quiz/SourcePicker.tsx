// The builder's four sources, with their live counts.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { QUIZ_SOURCES, type QuizSource } from '@/models/quiz';

import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';

type SourcePickerProps = {
  value: QuizSource;
  sizes: Record<QuizSource, number>;
  onChange: (source: QuizSource) => void;
};

export function SourcePicker({ value, sizes, onChange }: SourcePickerProps): ReactElement {
  const menus = useMenus();
  return (
    <RowGroup role="radiogroup" aria-label={menus.builder.source}>
      {QUIZ_SOURCES.map((source) => (
        <GroupRow
          key={source}
          kind="radio"
          label={menus.sources[source]}
          value={
            source === 'lessons' && sizes.lessons === 0 ? menus.builder.choose : menus.words(sizes[source])
          }
          checked={source === value}
          // The lesson tree comes and goes with the source, which moves the rows of a scrolled page.
          meaning={value}
          onPress={() => onChange(source)}
        />
      ))}
    </RowGroup>
  );
}
