// Stands in for a screen that threw.

import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useMenus } from '@/context/presentation-context';
import { useStack } from '@/navigation/routes';

export function CrashScreen(): ReactElement {
  const { crash } = useMenus();
  const stack = useStack();
  return (
    <Screen title={crash.title} leading={null}>
      <Page>
        <EmptyState icon={{ name: 'cross', color: 'bad' }} message={crash.body} />
        <Button
          look="filled"
          label={crash.home}
          onPress={() => stack.reset({ routes: [{ name: 'Tabs' }] })}
        />
      </Page>
    </Screen>
  );
}
