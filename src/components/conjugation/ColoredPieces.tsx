// Arabic with each root letter in the colour of its place. It goes inside an ArabicText.

import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { FormPiece } from '@/models/root-letters';

const PLACE_CLASSES = ['text-brand', 'text-good', 'text-bad'] as const;

export function ColoredPieces({ pieces }: { pieces: FormPiece[] }): ReactElement {
  return (
    <>
      {pieces.map(({ text, rootPlace }, index) =>
        rootPlace === undefined ? (
          text
        ) : (
          <Text key={index} testID="root-letter" className={PLACE_CLASSES[rootPlace]}>
            {text}
          </Text>
        ),
      )}
    </>
  );
}
