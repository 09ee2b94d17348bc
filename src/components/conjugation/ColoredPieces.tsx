// Arabic with each root letter in the color of its place. It goes inside an ArabicText.

import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useScheme } from '@/context/presentation-context';
import type { FormPiece } from '@/models/root-letters';
import { TEXT_COLORS } from '@/styles/text-colors';

const PLACE_TONES = ['brand', 'good', 'bad'] as const;

export function ColoredPieces({ pieces }: { pieces: FormPiece[] }): ReactElement {
  const colors = TEXT_COLORS[useScheme()];
  return (
    <>
      {pieces.map(({ text, rootPlace }, index) =>
        rootPlace === undefined ? (
          text
        ) : (
          <Text key={index} testID="root-letter" style={colors[PLACE_TONES[rootPlace]]}>
            {text}
          </Text>
        ),
      )}
    </>
  );
}
