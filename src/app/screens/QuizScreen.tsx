// A quiz, one question at a time.

import { useDeferredValue, type ReactElement } from 'react';

import { QuestionPage } from '@/components/quiz/QuestionPage';
import { VerdictAnnouncement } from '@/components/quiz/VerdictAnnouncement';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { useMenus } from '@/context/presentation-context';
import { useQuizSession } from '@/hooks/use-quiz-session';
import { useAutoplay } from '@/hooks/use-speaker';
import { currentQuestion, isRetry, placeInRound } from '@/models/quiz-session';
import type { ScreenProps } from '@/navigation/routes';

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { direction } = route.params;
  const menus = useMenus();
  const { session, send, pause } = useQuizSession(route.params);
  const { step, picked } = session;
  const { word } = currentQuestion(session);
  const { place, size } = placeInRound(session);
  // The verdict on the choices is drawn first. All else that an answer changes follows a moment later.
  const isAnswered = useDeferredValue(picked) === picked && picked !== null;
  useAutoplay(isAnswered || direction === 'audio2tr' ? word.audioFile : null, `${step} ${isAnswered}`);

  return (
    <Screen
      title={`${isRetry(session) ? `${menus.quiz.retry} · ` : ''}${menus.placeOf(place, size)}`}
      leading={<IconButton icon="close" label={menus.quiz.exit} onPress={() => navigation.goBack()} />}
      trailing={<IconButton icon="pause" label={menus.quiz.pause} onPress={pause} />}
    >
      <QuestionPage
        key={step}
        session={session}
        direction={direction}
        isAnswered={isAnswered}
        onPick={(choice) => send({ type: 'pick', step, choice })}
      />
      <VerdictAnnouncement answer={word} picked={picked} />
      <Footer>
        <Button
          testID="quiz-next"
          look="filled"
          label={menus.next}
          disabled={!isAnswered}
          onPress={() => send({ type: 'next', step })}
        />
      </Footer>
    </Screen>
  );
}
