// The five languages, each named in itself.

import type { ReactElement } from 'react';

import { useLang, useMenus } from '@/context/presentation-context';
import { OWN_NAMES } from '@/i18n/menus';
import { LANGS, type Lang } from '@/models/language';

import { GroupRow } from './ui/GroupRow';
import { RowGroup } from './ui/RowGroup';

export function LanguageRows({ onChoose }: { onChoose: (lang: Lang) => void }): ReactElement {
  const chosen = useLang();
  return (
    <RowGroup role="radiogroup" aria-label={useMenus().settings.language}>
      {LANGS.map((lang) => (
        <GroupRow
          key={lang}
          kind="radio"
          label={OWN_NAMES[lang]}
          accessibilityLanguage={lang}
          checked={lang === chosen}
          onPress={() => onChoose(lang)}
        />
      ))}
    </RowGroup>
  );
}
