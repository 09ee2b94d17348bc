// A question's card. Until it is answered, it shows and says nothing that gives the answer away.

import type { ReactElement } from 'react';

import { useMenus, useTypography } from '@/context/presentation-context';
import { useIsShort } from '@/hooks/use-is-cramped';
import { useClip } from '@/hooks/use-speaker';
import type { DirectionRules } from '@/models/directions';
import type { Question } from '@/models/quiz';

import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { View } from '../ui/styled';
import { FormChip, OtherFormChip } from '../words/FormChip';
import { SpeakerButton } from '../words/SpeakerButton';
import { TagToggle } from '../words/TagToggle';
import { Transliteration } from '../words/Transliteration';
import { WordHero } from '../words/WordHero';
import { WordMeaning } from '../words/WordMeaning';

type PromptProps = { question: Question; rules: DirectionRules; isAnswered: boolean };

function Cue({ question: { word, form }, rules, isAnswered }: PromptProps): ReactElement {
  const { arabic, audioFile } = form ?? word;
  const isShort = useIsShort();
  const { hasFailed } = useClip(audioFile);
  const { lineHeight } = useTypography().arabic[isShort ? 'phrase' : 'hero'];
  if (rules.prompt === 'meaning') {
    return (
      <WordMeaning
        word={word}
        size={isShort ? 'title' : 'heading'}
        align="center"
        weight="semibold"
        style={{ paddingTop: 8 }}
      />
    );
  }
  if (rules.prompt === 'sound' && !isAnswered && !hasFailed) {
    return (
      <View className="items-center justify-center" style={{ height: lineHeight }}>
        <Icon name="listening" color="brand" size={64} />
      </View>
    );
  }
  return <WordHero arabic={arabic} isSmaller={isShort} />;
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
  return (
    <Card className="grow justify-center px-3.5">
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
