// Names the lesson that Continue opens, beside one of its words.

import type { ReactElement } from 'react';

import { useMenus, useTypography } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useLoaded } from '@/hooks/use-loaded';
import { useKnownCount } from '@/hooks/use-records';
import { useCardLine, useIsCramped } from '@/hooks/use-screen-room';
import type { StudyPlace } from '@/models/parts';
import { arabicWidthPx } from '@/styles/text-width';

import { ArabicText } from '../ArabicText';
import { Translated } from '../Translated';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';

const SAMPLE_SIZES = ['row', 'choice', 'line'] as const;

/** Its box is there before the words are, so that nothing moves when they come. */
function SampleWord({ wordIds, share }: { wordIds: string[]; share: number }): ReactElement {
  const lexicon = useLoaded(useServices().lexicon);
  const { linePx, scale } = useCardLine();
  const { lineHeight } = useTypography().arabic.row;
  const width = linePx * share;
  const words = lexicon ? wordIds.map(lexicon.word).filter(({ pos }) => pos !== 'particle') : [];
  const [sample] = SAMPLE_SIZES.flatMap((size) => {
    const word = words.find(({ arabic }) => arabicWidthPx(arabic, size, scale) <= width);
    return word ? { size, arabic: word.arabic } : [];
  });
  return (
    <ArabicText
      size={sample?.size ?? 'row'}
      tone="brand"
      numberOfLines={1}
      style={{ width, flexShrink: 0, lineHeight }}
    >
      {sample?.arabic ?? '\u00a0'}
    </ArabicText>
  );
}

export function NextLesson({ place }: { place: StudyPlace }): ReactElement {
  const menus = useMenus();
  const isCramped = useIsCramped();
  const { titles, wordIds } = useServices().catalog.lesson(place.lessonId);
  const name = useLessonName(place.lessonId);
  const known = useKnownCount(wordIds);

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
      <SampleWord
        wordIds={[...wordIds.slice(wordIds.indexOf(place.wordId)), ...wordIds]}
        share={isCramped ? 1 : 1 / 3}
      />
    </View>
  );
}
