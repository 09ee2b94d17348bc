// The screens and what each is opened with.

import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuizPlan, QuizRecord } from '@/models/quiz';
import type { ListKind } from '@/models/word-lists';

export type TabRoutes = { Home: undefined; Settings: undefined };

export type Routes = {
  Language: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Book: { bookId: number };
  Lesson: { lessonId: number };
  WordList: { kind: ListKind };
  WordDetail: { wordIds: readonly string[]; startId: string };
  Flashcards: { wordIds: readonly string[] };
  QuizBuilder: undefined;
  Quiz: QuizPlan;
  QuizResult: { record: QuizRecord; askedWordIds: string[] };
  Conjugation: { verbId: string } | undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
