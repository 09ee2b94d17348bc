// All that the course says of a word.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useLexicon } from '@/hooks/use-lexicon';
import type { Word } from '@/models/content';
import { useStack } from '@/navigation/routes';

import { FormRow } from './FormRow';
import { ListenButtons } from './ListenButtons';
import { TagToggle } from './TagToggle';
import { Transliteration } from './Transliteration';
import { WordHero } from './WordHero';
import { WordMeaning } from './WordMeaning';
import { Columns } from '../ui/Columns';
import { GroupRow } from '../ui/GroupRow';
import { Label } from '../ui/Label';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function WordFacts({ word }: { word: Word }): ReactElement {
  const menus = useMenus();
  const stack = useStack();
  const lessonName = useLessonName(word.lessonId);
  const exampleVerb = useLexicon().verbs.find((verb) => verb.wordId === word.id);

  function openLesson(): void {
    const { routes, index } = stack.getState();
    const cameFromLesson = routes[index - 1]?.name === 'Lesson';
    stack.navigate('Lesson', { lessonId: word.lessonId }, { pop: cameFromLesson });
  }

  return (
    <>
      <View testID="word-detail" className="gap-1 rounded-card bg-surface p-3.5">
        <WordHero arabic={word.arabic} />
        <Transliteration isLarge>{word.transliteration}</Transliteration>
        <WordMeaning word={word} />
        <Label tone="brand" className="pb-3 text-center italic">
          {menus.word.pos[word.pos]}
        </Label>
        <ListenButtons audioFile={word.audioFile} />
      </View>
      <Columns>
        <TagToggle showsLabel tag="favorite" wordId={word.id} />
        <TagToggle showsLabel tag="marked" wordId={word.id} />
      </Columns>
      {word.plural || word.present ? (
        <Section caption={menus.word.forms}>
          <RowGroup>
            {word.plural ? <FormRow name={menus.word.plural} form={word.plural} /> : null}
            {word.present ? <FormRow name={menus.conjugation.tenses.present} form={word.present} /> : null}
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
