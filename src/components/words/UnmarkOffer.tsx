// Names the marked words whose run is full, and unmarks those that the learner does not keep.

import { useLayoutEffect, useState, type ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { tapGate } from '@/context/tap-gate';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLexicon } from '@/hooks/use-lexicon';
import { CONTROL_PX } from '@/styles/spacing';

import { ArabicText } from '../ArabicText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GroupRow } from '../ui/GroupRow';
import { Label } from '../ui/Label';
import { Section } from '../ui/Section';
import { View } from '../ui/styled';

import { useUnmarking } from './use-unmarking';
import { WordMeaning } from './WordMeaning';

const MOST_UNFOLDED = 4;

type UnmarkOfferProps = {
  wordIds: readonly string[];
  /** Keeps a long offer to one row until it is opened, so that it does not push a list out of view. */
  foldsMany?: boolean;
};

export function UnmarkOffer({ wordIds, foldsMany }: UnmarkOfferProps): ReactElement | null {
  const menus = useMenus();
  const lexicon = useLexicon();
  const [isOpened, setIsOpened] = useState(false);
  const { offeredIds, chosenIds, toggle, unmark, unmarkedCount, undo } = useUnmarking(wordIds);
  const report = unmarkedCount > 0 ? menus.unmarking.done(unmarkedCount) : null;
  useAnnouncement(report);
  // A flag tapped below the offer changes its height, which puts another row under the finger.
  useLayoutEffect(() => tapGate.noteShift(), [offeredIds.length]);

  if (offeredIds.length === 0 && !report) {
    return null;
  }
  if (foldsMany && !isOpened && offeredIds.length > MOST_UNFOLDED) {
    return (
      <Card className="mb-2">
        <GroupRow
          kind="link"
          label={menus.unmarking.ready}
          aria-expanded={false}
          onPress={() => setIsOpened(true)}
        />
      </Card>
    );
  }
  return (
    <Section caption={menus.unmarking.ready}>
      <Card className="mb-2 pt-1">
        {offeredIds.map(lexicon.word).map((word) => (
          <GroupRow
            key={word.id}
            testID="unmark-word"
            kind="checkbox"
            label={<WordMeaning word={word} size="body" besidePx={CONTROL_PX} />}
            value={
              <ArabicText size="inline" width="grow">
                {word.arabic}
              </ArabicText>
            }
            checked={chosenIds.includes(word.id)}
            onPress={() => toggle(word.id)}
          />
        ))}
        <View className="gap-2 px-3.5 pb-3.5 pt-2">
          {report && chosenIds.length === 0 ? null : (
            <Button
              label={menus.unmarking.unmark(chosenIds.length)}
              disabled={chosenIds.length === 0}
              meaning={unmarkedCount}
              onPress={unmark}
            />
          )}
          {report ? (
            <>
              <Label role="status">{report}</Label>
              <Button icon="undo" label={menus.undo} onPress={undo} />
            </>
          ) : null}
        </View>
      </Card>
    </Section>
  );
}
