// Another form of a word, which plays on a tap.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useClip } from '@/hooks/use-speaker';
import { otherFormOf, type Spoken, type Word } from '@/models/content';

import { ArabicText } from '../ArabicText';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';
import { Tappable } from '../ui/Tappable';

type FormChipProps = {
  form: Spoken;
  caption: string;
  /** For a screen reader, where the caption is an abbreviation. */
  name?: string;
};

export function FormChip({ form, caption, name }: FormChipProps): ReactElement {
  const { hasFailed, play } = useClip(form.audioFile);
  return (
    <Tappable
      testID="word-form"
      aria-label={`${name ?? caption}: ${form.transliteration}`}
      accessibilityHint={useMenus().word.listen}
      disabled={hasFailed}
      className={`max-w-full flex-row flex-wrap content-center items-center pl-2.5 pr-1.5 ${hasFailed ? 'opacity-40' : ''}`}
      onPress={play}
    >
      <View className="absolute bottom-1 left-0 right-0 top-1 rounded-chip bg-page" />
      <Label size="caption" tone="soft" style={{ paddingVertical: 8 }}>
        {caption}
      </Label>
      <ArabicText size="inline">{form.arabic}</ArabicText>
    </Tappable>
  );
}

/** A word's plural or present, if it has one. */
export function OtherFormChip({ word }: { word: Word }): ReactElement | null {
  const { formNames, shortFormNames } = useMenus().word;
  const form = otherFormOf(word);
  return form ? (
    <FormChip form={form} caption={shortFormNames[form.kind]} name={formNames[form.kind]} />
  ) : null;
}
