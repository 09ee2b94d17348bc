// Another form of a word, which plays on a tap.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMenus, usePalette } from '@/context/presentation-context';
import { useClip } from '@/hooks/use-speaker';
import { otherFormOf, type Spoken, type Word } from '@/models/content';

import { ArabicText } from '../ArabicText';
import { Label } from '../ui/Label';
import { Box } from '../ui/styled';
import { Tappable } from '../ui/Tappable';

const STYLES = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 6,
  },
  failed: { opacity: 0.4 },
  ground: { position: 'absolute', top: 4, bottom: 4, left: 0, right: 0, borderRadius: 24 },
  caption: { paddingVertical: 8 },
});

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
      style={[STYLES.chip, hasFailed && STYLES.failed]}
      onPress={play}
    >
      <Box style={[STYLES.ground, { backgroundColor: usePalette().page }]} />
      <Label size="caption" tone="soft" style={STYLES.caption}>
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
