// The screens that no launch opens on.

export { AboutAppScreen } from './screens/AboutAppScreen';
export { BookScreen } from './screens/BookScreen';
export { ConjugationScreen } from './screens/ConjugationScreen';
export { FlashcardsScreen } from './screens/FlashcardsScreen';
export { LessonScreen } from './screens/LessonScreen';
export { QuizBuilderScreen } from './screens/QuizBuilderScreen';
export { QuizResultScreen } from './screens/QuizResultScreen';
export { QuizScreen } from './screens/QuizScreen';
export { SearchScreen } from './screens/SearchScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { WordDetailScreen } from './screens/WordDetailScreen';
export { WordListScreen } from './screens/WordListScreen';
