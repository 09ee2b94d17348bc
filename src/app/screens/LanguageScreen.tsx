// First launch: choosing a language.

import type { ReactElement } from 'react';

import { LanguageRows } from '@/components/LanguageRows';
import { Screen } from '@/components/Screen';
import { Label } from '@/components/ui/Label';
import { Page } from '@/components/ui/Page';
import { WordHero } from '@/components/words/WordHero';
import { useMenus } from '@/context/presentation-context';
import { useSettings } from '@/hooks/use-records';

const WELCOME = 'مَرْحَبًا';

export function LanguageScreen(): ReactElement {
  const menus = useMenus();
  const [, changeSettings] = useSettings();
  return (
    <Screen title={menus.appName} leading={null}>
      <Page>
        <WordHero arabic={WELCOME} />
        <Label role="heading" size="heading" align="center" weight="bold" style={{ paddingBottom: 12 }}>
          {menus.chooseLanguage}
        </Label>
        <LanguageRows onChoose={(lang) => changeSettings({ lang, onboarded: true })} />
      </Page>
    </Screen>
  );
}
