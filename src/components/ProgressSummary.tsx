// A title with how many of its words are known, in figures and as a bar.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useKnownCount } from '@/hooks/use-records';
import { percent } from '@/models/progress';

import { Label } from './ui/Label';
import { ProgressBar } from './ui/ProgressBar';

type ProgressSummaryProps = { title: ReactNode; wordIds: readonly string[]; detail?: string };

export function ProgressSummary({ title, wordIds, detail }: ProgressSummaryProps): ReactElement {
  const menus = useMenus();
  const isCramped = useIsCramped();
  const known = useKnownCount(wordIds);
  const isReview = wordIds.length === 0;
  const share = percent(known, wordIds.length);
  const counts = isReview ? menus.reviewLesson : menus.knownOf(known, wordIds.length);
  const figure = isReview ? null : <Label size="caption" tone="soft">{`${share}%`}</Label>;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Label size="title" className="flex-1 font-bold">
          {title}
        </Label>
        {isCramped ? null : figure}
      </View>
      <Label size="caption" tone="soft" className="pb-1">
        {detail ? `${detail} · ${counts}` : counts}
      </Label>
      {isReview ? null : (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar percent={share} />
          </View>
          {isCramped ? figure : null}
        </View>
      )}
    </View>
  );
}
