// A quiz, one question at a time.

import type { ReactElement } from 'react';

import { QuestionPage } from '@/components/quiz/QuestionPage';
import { VerdictAnnouncement } from '@/components/quiz/VerdictAnnouncement';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { View } from '@/components/ui/styled';
import { useMenus } from '@/context/presentation-context';
import { useQuizSession } from '@/hooks/use-quiz-session';
import { useAutoplay } from '@/hooks/use-speaker';
import { DIRECTION_RULES } from '@/models/directions';
import { percent } from '@/models/progress';
import { currentQuestion, isRetry, placeInRound } from '@/models/quiz-session';
import type { ScreenProps } from '@/navigation/routes';

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>): ReactElement {
  const rules = DIRECTION_RULES[route.params.direction];
  const menus = useMenus();
  const { session, send, pause } = useQuizSession(route.params);
  const { step, reply } = session;
  const { word, form } = currentQuestion(session);
  const { place, size } = placeInRound(session);
  const isAnswered = reply !== null;
  const isHeard = isAnswered || rules.sound === 'byItself';
  useAutoplay(isHeard ? (form ?? word).audioFile : null, `${step} ${isAnswered}`);

  return (
    <Screen
      title={`${isRetry(session) ? `${menus.quiz.retry} · ` : ''}${menus.placeOf(place, size)}`}
      leading={<IconButton icon="close" label={menus.quiz.exit} onPress={() => navigation.goBack()} />}
      trailing={<IconButton icon="pause" label={menus.quiz.pause} onPress={pause} />}
    >
      <View className="px-4 pt-2.5">
        <ProgressBar isMoving percent={percent(place, size)} />
      </View>
      <QuestionPage
        key={step}
        session={session}
        rules={rules}
        onPick={(choice) => send({ type: 'pick', step, choice })}
      />
      <VerdictAnnouncement session={session} />
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            testID="quiz-dont-know"
            label={menus.quiz.dontKnow}
            disabled={isAnswered}
            onPress={() => send({ type: 'pick', step, choice: null })}
          />
          <Button
            testID="quiz-next"
            look="filled"
            className="grow-99"
            label={menus.next}
            disabled={!isAnswered}
            onPress={() => send({ type: 'next', step })}
          />
        </View>
      </Footer>
    </Screen>
  );
}
