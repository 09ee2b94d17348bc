// A title with how many of its words are known, in figures and as a bar.

import type { ReactElement, ReactNode } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useKnownCount } from '@/hooks/use-records';
import { useIsCramped } from '@/hooks/use-screen-room';
import { percent } from '@/models/progress';

import { Icon } from './ui/Icon';
import { Label } from './ui/Label';
import { ProgressBar } from './ui/ProgressBar';
import { View } from './ui/styled';

type ProgressSummaryProps = {
  title: ReactNode;
  wordIds: readonly string[];
  detail?: string;
  className?: string;
};

export function ProgressSummary({ title, wordIds, detail, className }: ProgressSummaryProps): ReactElement {
  const menus = useMenus();
  const isCramped = useIsCramped();
  const known = useKnownCount(wordIds);
  const hasWords = wordIds.length > 0;
  const share = percent(known, wordIds.length);
  const figure = hasWords ? `${share}%` : undefined;
  const counts = hasWords ? menus.knownOf(known, wordIds.length) : menus.reviewLesson;
  return (
    <View className={className}>
      <View className="flex-row items-center gap-1.5">
        <Label size="title" width="rest" weight="bold">
          {title}
        </Label>
        {share === 100 ? <Icon name="tick" color="good" size={18} /> : null}
        {isCramped ? null : (
          <Label size="caption" tone={share === 100 ? 'good' : 'soft'}>
            {figure}
          </Label>
        )}
      </View>
      <Label size="caption" tone="soft" style={{ paddingTop: 2, paddingBottom: hasWords ? 6 : 0 }}>
        {[detail, counts, isCramped && figure].filter(Boolean).join(' · ')}
      </Label>
      {hasWords ? <ProgressBar percent={share} /> : null}
    </View>
  );
}
