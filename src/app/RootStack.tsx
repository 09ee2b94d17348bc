// The stack of screens above the tabs.

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsMotionReduced } from '@/context/presentation-context';
import { useRecords } from '@/hooks/use-records';
import type { Routes } from '@/navigation/routes';

import { guarded, guardedWithWords } from './screen-guards';
import { AboutAppScreen } from './screens/AboutAppScreen';
import { BookScreen } from './screens/BookScreen';
import { ConjugationScreen } from './screens/ConjugationScreen';
import { FlashcardsScreen } from './screens/FlashcardsScreen';
import { LanguageScreen } from './screens/LanguageScreen';
import { LessonScreen } from './screens/LessonScreen';
import { QuizBuilderScreen } from './screens/QuizBuilderScreen';
import { QuizResultScreen } from './screens/QuizResultScreen';
import { QuizScreen } from './screens/QuizScreen';
import { WordDetailScreen } from './screens/WordDetailScreen';
import { WordListScreen } from './screens/WordListScreen';
import { ScreenChange } from './ScreenChange';
import { Tabs } from './Tabs';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<Routes>();

export function RootStack(): ReactElement {
  const onboarded = useRecords((records) => records.settings.onboarded);
  const theme = useNavigationTheme();
  const animation = useIsMotionReduced() ? 'none' : 'default';

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={guarded}
        layout={({ state, children }) => (
          <ScreenChange routeKey={state.routes[state.index]?.key}>{children}</ScreenChange>
        )}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Book" component={BookScreen} />
            <Stack.Screen name="QuizBuilder" component={QuizBuilderScreen} />
            <Stack.Screen name="About" component={AboutAppScreen} />
            <Stack.Group screenLayout={guardedWithWords}>
              <Stack.Screen name="Lesson" component={LessonScreen} />
              {/* From iOS 26 the swipe back spans the screen, and would compete with removing a row. */}
              <Stack.Screen
                name="WordList"
                component={WordListScreen}
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="WordDetail" component={WordDetailScreen} />
              {/* The swipe back of iOS would compete with "I knew it". */}
              <Stack.Screen
                name="Flashcards"
                component={FlashcardsScreen}
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="Quiz" component={QuizScreen} />
              <Stack.Screen name="QuizResult" component={QuizResultScreen} />
              <Stack.Screen name="Conjugation" component={ConjugationScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Language" component={LanguageScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
