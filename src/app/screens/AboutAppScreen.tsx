// What the app is and is not, and whose work it builds on.

import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Label } from '@/components/ui/Label';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useMenus } from '@/context/presentation-context';

const STATEMENTS = ['independence', 'content', 'privacy'] as const;

const CREDITS = [
  ['voice', 'Taha Zerrouki, Oussama Heminna, Karim Hemina (GPL-3.0)'],
  ['recordings', 'Arabic Speech Corpus, Nawar Halabi (CC BY 4.0)'],
  ['font', 'Noto Naskh Arabic, © The Noto Project Authors (SIL OFL 1.1)'],
  ['wordLists', 'fadhil89-git, aramb-dev, arifgov, syedwhussain-sketch'],
  ['dictionaries', 'ElixirFM (Otakar Smrž), Arramooz, Qutrub (Taha Zerrouki), Open Multilingual Wordnet'],
] as const;

export function AboutAppScreen(): ReactElement {
  const { about, settings } = useMenus();
  return (
    <Screen title={settings.about}>
      {/* With no control inside, a keyboard can scroll it only if it takes the focus itself. */}
      <Page tabIndex={0}>
        <RowGroup>
          {STATEMENTS.map((statement) => (
            <Label key={statement} style={{ padding: 14 }}>
              {about[statement]}
            </Label>
          ))}
        </RowGroup>
        {CREDITS.map(([role, names]) => (
          <Section key={role} caption={about[role]}>
            <Label style={{ paddingHorizontal: 4 }}>{names}</Label>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
