// Language, theme, autoplay, the resets and the way to About.

import type { ReactElement } from 'react';

import { LanguageRows } from '@/components/LanguageRows';
import { Screen } from '@/components/Screen';
import { GroupRow } from '@/components/ui/GroupRow';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useMenus } from '@/context/presentation-context';
import { useSettings } from '@/hooks/use-records';
import { useResets } from '@/hooks/use-resets';
import { THEMES } from '@/models/settings';
import { useStack } from '@/navigation/routes';

export function SettingsScreen(): ReactElement {
  const { settings: names, cards } = useMenus();
  const stack = useStack();
  const [settings, changeSettings] = useSettings();
  const { askToResetProgress, askToClearTags } = useResets();
  return (
    <Screen title={names.title}>
      <Page>
        <Section caption={names.language}>
          <LanguageRows onChoose={(lang) => changeSettings({ lang })} />
        </Section>
        <Section caption={names.theme}>
          <Pills
            name={names.theme}
            options={THEMES}
            value={settings.theme}
            label={(theme) => names.themes[theme]}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Section>
        <Section caption={cards.title}>
          <RowGroup>
            <GroupRow
              kind="checkbox"
              label={names.autoplay}
              checked={settings.autoplay}
              onPress={() => changeSettings({ autoplay: !settings.autoplay })}
            />
          </RowGroup>
        </Section>
        <Section caption={names.data}>
          <RowGroup>
            <GroupRow kind="destructive" label={names.resetProgress} onPress={askToResetProgress} />
            <GroupRow kind="destructive" label={names.clearTags} onPress={askToClearTags} />
          </RowGroup>
        </Section>
        <RowGroup>
          <GroupRow kind="link" label={names.about} onPress={() => stack.navigate('About')} />
        </RowGroup>
      </Page>
    </Screen>
  );
}
