// The stack of screens above the tabs.

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsMotionReduced } from '@/context/presentation-context';
import { useRecords } from '@/hooks/use-records';
import type { Routes } from '@/navigation/routes';

import { later } from './later';
import { ScreenChange } from './ScreenChange';
import { LanguageScreen } from './screens/LanguageScreen';
import { ScreenShell } from './ScreenShell';
import { Tabs } from './Tabs';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<Routes>();

const AFTER_ONBOARDING = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="Book" component={later('BookScreen')} />
    <Stack.Screen name="Lesson" component={later('LessonScreen')} />
    {/* From iOS 26 the swipe back spans the screen, and would compete with removing a row. */}
    <Stack.Screen
      name="WordList"
      component={later('WordListScreen')}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Search" component={later('SearchScreen')} />
    <Stack.Screen name="WordDetail" component={later('WordDetailScreen')} />
    {/* The swipe back of iOS would compete with "I knew it". */}
    <Stack.Screen
      name="Flashcards"
      component={later('FlashcardsScreen')}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="QuizBuilder" component={later('QuizBuilderScreen')} />
    <Stack.Screen name="Quiz" component={later('QuizScreen')} />
    <Stack.Screen name="QuizResult" component={later('QuizResultScreen')} />
    <Stack.Screen name="Conjugation" component={later('ConjugationScreen')} />
    <Stack.Screen name="About" component={later('AboutAppScreen')} />
  </>
);

export function RootStack(): ReactElement {
  const onboarded = useRecords((records) => records.settings.onboarded);
  const theme = useNavigationTheme();
  const animation = useIsMotionReduced() ? 'none' : 'default';

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ children }) => <ScreenShell>{children}</ScreenShell>}
        layout={({ state, children }) => (
          <ScreenChange routeKey={state.routes[state.index]?.key}>{children}</ScreenChange>
        )}
      >
        {onboarded ? AFTER_ONBOARDING : <Stack.Screen name="Language" component={LanguageScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
