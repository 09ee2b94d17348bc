// All that the course says of a word.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useLexicon } from '@/hooks/use-lexicon';
import { otherFormOf, type Word } from '@/models/content';
import { useStack } from '@/navigation/routes';

import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { GroupRow } from '../ui/GroupRow';
import { Label } from '../ui/Label';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

import { FormRow } from './FormRow';
import { ListenButtons } from './ListenButtons';
import { TagToggle } from './TagToggle';
import { Transliteration } from './Transliteration';
import { WordHero } from './WordHero';
import { WordMeaning } from './WordMeaning';

export function WordFacts({ word }: { word: Word }): ReactElement {
  const menus = useMenus();
  const stack = useStack();
  const lessonName = useLessonName(word.lessonId);
  const form = otherFormOf(word);
  const exampleVerb = useLexicon().verbs.find((verb) => verb.wordId === word.id);

  function openLesson(): void {
    const { routes, index } = stack.getState();
    const cameFromLesson = routes[index - 1]?.name === 'Lesson';
    stack.navigate(
      'Lesson',
      { lessonId: word.lessonId, openAt: { wordId: word.id } },
      { pop: cameFromLesson },
    );
  }

  return (
    <>
      <Card testID="word-detail" className="gap-1 p-3.5">
        <WordHero arabic={word.arabic} />
        <Transliteration size="title" align="center">
          {word.transliteration}
        </Transliteration>
        <WordMeaning word={word} align="center" />
        <Label tone="brand" align="center" isItalic style={{ paddingBottom: 12 }}>
          {menus.word.pos[word.pos]}
        </Label>
        <ListenButtons audioFile={word.audioFile} />
      </Card>
      <Columns>
        <TagToggle showsLabel tag="favorite" wordId={word.id} />
        <TagToggle showsLabel tag="marked" wordId={word.id} />
      </Columns>
      {form ? (
        <Section caption={menus.word.forms}>
          <RowGroup>
            <FormRow name={menus.word.formNames[form.kind]} form={form} />
            {exampleVerb ? (
              <GroupRow
                kind="link"
                label={menus.conjugation.title}
                onPress={() => stack.navigate('Conjugation', { verbId: exampleVerb.id })}
              />
            ) : null}
          </RowGroup>
        </Section>
      ) : null}
      <Section caption={menus.word.taughtIn}>
        <RowGroup>
          <GroupRow kind="link" label={lessonName} onPress={openLesson} />
        </RowGroup>
      </Section>
    </>
  );
}
