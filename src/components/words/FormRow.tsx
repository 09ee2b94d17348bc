// One form of a word, such as its plural or a conjugated form, with its own speaker.

import type { ReactElement, ReactNode } from 'react';

import type { Spoken } from '@/models/content';

import { ArabicText } from '../ArabicText';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';

import { SpeakerButton } from './SpeakerButton';
import { Transliteration } from './Transliteration';

type FormRowProps = {
  name: string;
  form: Spoken;
  /** Drawn in place of the plain form. */
  arabic?: ReactNode;
};

export function FormRow({ name, form, arabic }: FormRowProps): ReactElement {
  return (
    <View testID="form-row" className="flex-row items-center py-1 pl-3.5 pr-1">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="shrink py-1.5">
          <Label>{name}</Label>
          <Transliteration>{form.transliteration}</Transliteration>
        </View>
        <ArabicText size="choice" width="grow">
          {arabic ?? form.arabic}
        </ArabicText>
      </View>
      <SpeakerButton audioFile={form.audioFile} subject={form.transliteration} />
    </View>
  );
}
