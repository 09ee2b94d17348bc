// The screens and what each is opened with.

import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Answer, QuizPlan } from '@/models/quiz';
import type { ListKind } from '@/models/word-lists';

export type TabRoutes = { Home: undefined; Settings: undefined };

/** A place in a list of words: a part by its index, or a word. */
export type ListSpot = { part: number } | { wordId: string };

export type Routes = {
  Language: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Book: { bookId: number };
  Lesson: { lessonId: number; openAt?: ListSpot };
  WordList: { kind: ListKind };
  Search: undefined;
  WordDetail: { wordIds: readonly string[]; startId: string };
  Flashcards: { wordIds: readonly string[] };
  QuizBuilder: undefined;
  Quiz: QuizPlan;
  QuizResult: { plan: QuizPlan; answers: Answer[]; knownBefore: string[] };
  Conjugation: { verbId: string } | undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
