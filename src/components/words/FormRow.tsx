// One form of a word, such as its plural or a conjugated form, with its own speaker.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/use-is-cramped';
import type { Spoken } from '@/models/content';

import { ArabicText } from '../ArabicText';
import { Label } from '../ui/Label';
import { SpeakerButton } from './SpeakerButton';
import { Transliteration } from './Transliteration';

type FormRowProps = {
  name: string;
  form: Spoken;
  /** Drawn in place of the plain form. */
  arabic?: ReactNode;
};

export function FormRow({ name, form, arabic = form.arabic }: FormRowProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View testID="form-row" className="flex-row items-center py-1 pl-3.5 pr-1">
      <View className={isCramped ? 'flex-1 py-2' : 'flex-1 flex-row items-center gap-2'}>
        <View className={isCramped ? '' : 'max-w-[45%]'}>
          <Label>{name}</Label>
          <Transliteration>{form.transliteration}</Transliteration>
        </View>
        <ArabicText size="row" className={isCramped ? '' : 'flex-1'}>
          {arabic}
        </ArabicText>
      </View>
      <SpeakerButton audioFile={form.audioFile} subject={form.transliteration} />
    </View>
  );
}
