// The three example verbs, in the past and the present.

import { useDeferredValue, useState, type ReactElement } from 'react';

import { ArabicText } from '@/components/ArabicText';
import { ColoredPieces } from '@/components/conjugation/ColoredPieces';
import { PatternCard } from '@/components/conjugation/PatternCard';
import { Screen } from '@/components/Screen';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { RowGroup } from '@/components/ui/RowGroup';
import { FormRow } from '@/components/words/FormRow';
import { useMenus } from '@/context/presentation-context';
import { useLexicon } from '@/hooks/use-lexicon';
import { PERSONS, TENSES, type Tense } from '@/models/content';
import { PRONOUNS } from '@/models/pronouns';
import { splitAtRoot } from '@/models/root-letters';
import type { ScreenProps } from '@/navigation/routes';

const FORMS_IN_VIEW = 6;

export function ConjugationScreen({ route }: ScreenProps<'Conjugation'>): ReactElement {
  const { conjugation } = useMenus();
  const lexicon = useLexicon();
  const verbIds = lexicon.verbs.map((verb) => verb.id);
  const [verbId, setVerbId] = useState(route.params?.verbId ?? verbIds[0] ?? '');
  const [tense, setTense] = useState<Tense>('past');
  // The rows below the fold follow the first frame, which halves the views that a phone makes before it.
  const drawnCount = useDeferredValue<number>(PERSONS.length, FORMS_IN_VIEW);
  const forms = lexicon.formsOf(verbId, tense).slice(0, drawnCount);

  return (
    <Screen title={conjugation.title}>
      <Page>
        <Pills
          name={conjugation.verb}
          options={verbIds}
          value={verbId}
          onChange={setVerbId}
          label={(id, tone) => (
            <ArabicText size="inline" tone={tone} align="center">
              {lexicon.formsOf(id, 'past')[0]?.arabic}
            </ArabicText>
          )}
        />
        <PatternCard verb={lexicon.verb(verbId)} />
        <Pills
          name={conjugation.tense}
          options={TENSES}
          value={tense}
          onChange={setTense}
          label={(option) => conjugation.tenses[option]}
        />
        <RowGroup>
          {forms.map((form) => (
            <FormRow
              key={form.person}
              name={conjugation.persons[form.person]}
              form={form}
              arabic={
                <ColoredPieces
                  pieces={[{ text: `${PRONOUNS[form.person]} ` }, ...splitAtRoot(form.arabic, tense)]}
                />
              }
            />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
