// A verb's meaning, its root letters in their colours, and the note on its pattern.

import type { ReactElement, ReactNode } from 'react';

import { useMenus } from '@/context/presentation-context';
import type { ConjugationVerb } from '@/models/content';
import { scriptRuns } from '@/models/mixed-script';
import { rootPieces } from '@/models/root-letters';

import { ArabicText } from '../ArabicText';
import { Translated } from '../Translated';
import { Card } from '../ui/Card';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';

import { ColoredPieces } from './ColoredPieces';

function withArabicRuns(sentence: string): ReactNode {
  return scriptRuns(sentence).map(({ text, isArabic }, index) =>
    isArabic ? (
      <ArabicText key={index} size="note">
        {text}
      </ArabicText>
    ) : (
      text
    ),
  );
}

export function PatternCard({ verb }: { verb: ConjugationVerb }): ReactElement {
  return (
    <Card className="px-3.5 pb-2 pt-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="max-w-full pt-1.5">
          <Label size="title" weight="bold">
            <Translated texts={verb.meaning} />
          </Label>
          <Label size="caption" tone="soft">
            {useMenus().conjugation.root}
          </Label>
        </View>
        <ArabicText size="row" width="grow">
          <ColoredPieces pieces={rootPieces(verb.root)} />
        </ArabicText>
      </View>
      <Label testID="pattern-note" size="note">
        <Translated texts={verb.patternNote} render={withArabicRuns} />
      </Label>
    </Card>
  );
}
