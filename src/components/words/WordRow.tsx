// A word in a list, with its star, flag, other form and speaker.

import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLang, useMenus, useTextScale } from '@/context/presentation-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';
import { longestWordPx } from '@/styles/fit-text';
import { CONTROL_PX } from '@/styles/spacing';

import { ArabicText } from '../ArabicText';
import { useIsRecited } from '../player/recital-context';
import { TappableCard } from '../ui/Card';
import { Label } from '../ui/Label';
import { Box } from '../ui/styled';
import { Tappable } from '../ui/Tappable';

import { OtherFormChip } from './FormChip';
import { SpeakerButton } from './SpeakerButton';
import { TagToggle } from './TagToggle';
import { Transliteration } from './Transliteration';
import { WordMeaning } from './WordMeaning';
import { STANDING_PX, WordStanding } from './WordStanding';

export type WordRowProps = {
  word: Word;
  onPress: (wordId: string) => void;
  isConcealed?: boolean;
  showsLesson?: boolean;
  showsRun?: boolean;
  extraControl?: ReactNode;
};

const LEAST_MEANING_PX = 110;
// On a phone, a tap on a disabled control would otherwise go to the card.
const KEEPS_TAPS = { onStartShouldSetResponder: (): boolean => true };

const STYLES = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center' },
  meaningSide: { flexGrow: 99, flexShrink: 1 },
  meaning: { justifyContent: 'center', paddingLeft: 10, paddingTop: 4 },
  meaningLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignSelf: 'flex-start' },
  arabicSide: { flexGrow: 1, maxWidth: '100%', paddingBottom: 6 },
  arabic: { marginBottom: -6 },
  transliteration: { paddingHorizontal: 4 },
});

export const WordRow = memo(function WordRow(props: WordRowProps): ReactElement {
  const { word, onPress, isConcealed, showsLesson, showsRun, extraControl } = props;
  const { list } = useMenus();
  const lessonName = useLessonName(word.lessonId);
  const isRecited = useIsRecited(word.id);
  const scale = useTextScale();
  const longestPx = longestWordPx(localize(word.translations, useLang()).text, 'title', scale);
  // With less room than this beside it, the Arabic takes a line of its own above the meaning.
  const flexBasis = Math.max(LEAST_MEANING_PX * scale, longestPx + STANDING_PX);
  const press = { meaning: `${word.id} ${isConcealed}`, onPress: () => onPress(word.id) };

  return (
    // All of the card takes a tap, but only the meaning is a button to a keyboard or a screen reader.
    <TappableCard
      testID="word-row"
      role="none"
      accessible={false}
      tabIndex={-1}
      look={isRecited ? 'current' : 'plain'}
      className="flex-row items-center pl-1"
      {...press}
    >
      <Box style={STYLES.sides}>
        <Box style={[STYLES.meaningSide, { flexBasis }]}>
          <Tappable aria-current={isRecited || undefined} style={STYLES.meaning} {...press}>
            <Box style={STYLES.meaningLine}>
              {isConcealed ? (
                <Label tone="brand">{list.tapToReveal}</Label>
              ) : (
                <WordMeaning word={word} size="title" besidePx={CONTROL_PX + STANDING_PX} />
              )}
              <WordStanding wordId={word.id} showsRun={showsRun} />
            </Box>
            {showsLesson ? (
              <Label size="caption" tone="soft">
                {lessonName}
              </Label>
            ) : null}
          </Tappable>
          <Box style={STYLES.controls} {...KEEPS_TAPS}>
            <TagToggle tag="favorite" wordId={word.id} subject={word.transliteration} />
            <TagToggle tag="marked" wordId={word.id} subject={word.transliteration} />
            {isConcealed ? null : <OtherFormChip word={word} />}
          </Box>
        </Box>
        <Box style={STYLES.arabicSide}>
          <ArabicText size="row" style={STYLES.arabic}>
            {word.arabic}
          </ArabicText>
          <Transliteration besidePx={CONTROL_PX} align="right" style={STYLES.transliteration}>
            {word.transliteration}
          </Transliteration>
        </Box>
      </Box>
      <Box {...KEEPS_TAPS}>
        <SpeakerButton audioFile={word.audioFile} subject={word.transliteration} />
        {extraControl}
      </Box>
    </TappableCard>
  );
});
