// A question's card. Until it is answered, it shows and says nothing that gives the answer away.

import type { ReactElement } from 'react';

import { useMenus, useTypography } from '@/context/presentation-context';
import { useClip } from '@/hooks/use-speaker';
import type { DirectionRules } from '@/models/directions';
import type { Question } from '@/models/quiz';
import { fitArabic } from '@/styles/text-width';

import { ArabicText } from '../ArabicText';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ScrollView, View } from '../ui/styled';
import { FormChip, OtherFormChip } from '../words/FormChip';
import { SpeakerButton } from '../words/SpeakerButton';
import { TagToggle } from '../words/TagToggle';
import { Transliteration } from '../words/Transliteration';
import { WordMeaning } from '../words/WordMeaning';

import { useQuestionRoom } from './use-question-room';

type PromptProps = { question: Question; rules: DirectionRules; isAnswered: boolean };

// From this height the card grows into what the choices leave, so nothing in it can push them away.
const LEAST_CARD = { height: 110 };
const NO_HIGHER_THAN_ITS_TEXT = { flexGrow: 0 };

function Cue({ question: { word, form }, rules, isAnswered }: PromptProps): ReactElement {
  const { arabic, audioFile } = form ?? word;
  const room = useQuestionRoom();
  const { hasFailed } = useClip(audioFile);
  const size = fitArabic(
    arabic,
    room.isShort ? ['phrase', 'row', 'choice', 'line'] : ['hero', 'phrase', 'row'],
    room,
  );
  const { lineHeight } = useTypography().arabic[size];
  if (rules.prompt === 'meaning') {
    return (
      <WordMeaning
        word={word}
        size={room.isShort ? 'title' : 'heading'}
        align="center"
        weight="semibold"
        style={{ paddingTop: 8 }}
      />
    );
  }
  if (rules.prompt === 'sound' && !isAnswered && !hasFailed) {
    return (
      <View className="items-center justify-center" style={{ height: lineHeight }}>
        <Icon name="listening" color="brand" size={Math.min(64, Number(lineHeight))} />
      </View>
    );
  }
  return (
    <ArabicText size={size} align="center">
      {arabic}
    </ArabicText>
  );
}

/** How the asked form sounds, beside the word's other one. */
function Forms({ word, form }: Question): ReactElement {
  const { formOf } = useMenus().word;
  return (
    <>
      <Transliteration size="body" align="center">
        {(form ?? word).transliteration}
      </Transliteration>
      {form ? <FormChip form={word} caption={formOf[form.kind]} /> : <OtherFormChip word={word} />}
    </>
  );
}

export function Prompt(props: PromptProps): ReactElement {
  const { question, rules, isAnswered } = props;
  const { word, form } = question;
  const { audioFile } = form ?? word;
  const { formNames, slowly } = useMenus().word;
  const { hasFailed, playSlowly } = useClip(audioFile);
  const minHeight = useTypography().arabic.inline.lineHeight;
  const { holdsAll } = useQuestionRoom();
  return (
    <Card className="grow justify-center px-3.5" style={holdsAll ? LEAST_CARD : undefined}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        alwaysBounceVertical={false}
        style={NO_HIGHER_THAN_ITS_TEXT}
      >
        {form ? <Hint>{formNames[form.kind]}</Hint> : null}
        <View testID="quiz-prompt">
          <Cue {...props} />
        </View>
        {/* Both rows keep their height while they are empty, so that nothing moves with the answer. */}
        <View
          className="flex-row flex-wrap content-center items-center justify-center gap-x-3"
          style={{ minHeight }}
        >
          {isAnswered ? <Forms {...question} /> : null}
        </View>
      </ScrollView>
      <View className="h-11 flex-row justify-center">
        {isAnswered ? <TagToggle tag="favorite" wordId={word.id} /> : null}
        {isAnswered || rules.sound !== 'never' ? <SpeakerButton audioFile={audioFile} /> : null}
        {rules.prompt === 'sound' ? (
          <IconButton icon="slow" color="brand" label={slowly} disabled={hasFailed} onPress={playSlowly} />
        ) : null}
        {isAnswered ? <TagToggle tag="marked" wordId={word.id} /> : null}
      </View>
    </Card>
  );
}
