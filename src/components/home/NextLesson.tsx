// Names the lesson that Continue opens, beside one of its words.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useLoaded } from '@/hooks/use-loaded';
import { useKnownCount } from '@/hooks/use-records';
import { useIsCramped } from '@/hooks/use-screen-room';
import type { StudyPlace } from '@/models/parts';

import { ArabicText } from '../ArabicText';
import { Translated } from '../Translated';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';

// With its vowel marks. A longer word would not fit the place that is kept for it.
const MOST_CHARACTERS = 9;
const A_THIRD = { width: '33%', flexShrink: 0 } as const;

export function NextLesson({ place }: { place: StudyPlace }): ReactElement {
  const { catalog, lexicon } = useServices();
  const menus = useMenus();
  const isCramped = useIsCramped();
  const words = useLoaded(lexicon);
  const { titles, wordIds } = catalog.lesson(place.lessonId);
  const name = useLessonName(place.lessonId);
  const known = useKnownCount(wordIds);
  const arabic = [...wordIds.slice(wordIds.indexOf(place.wordId)), ...wordIds]
    .map((wordId) => words?.word(wordId))
    .find((word) => word && word.pos !== 'particle' && word.arabic.length <= MOST_CHARACTERS)?.arabic;

  return (
    <View className={isCramped ? '' : 'flex-row items-center'}>
      <View className="shrink grow gap-0.5 py-2.5">
        <Label size="caption" tone="soft">
          {known > 0 ? `${name} · ${menus.shortKnownOf(known, wordIds.length)}` : name}
        </Label>
        <Label size="title" weight="bold">
          <Translated texts={titles} />
        </Label>
      </View>
      {/* Its box is there before the words are, so that nothing moves when they come. */}
      <ArabicText size="row" tone="brand" numberOfLines={1} style={isCramped ? null : A_THIRD}>
        {arabic ?? '\u00a0'}
      </ArabicText>
    </View>
  );
}
