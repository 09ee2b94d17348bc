// The root of the tree, on whichever services it is given.

import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, type ReactElement } from 'react';
import { AppState, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';
import type { Services } from '@/context/services';
import { ServicesContext } from '@/context/services-context';

import { Presentation } from './Presentation';
import { RootStack } from './RootStack';

// Evaluating the words blocks the thread, so the first screen is drawn before it.
const LEXICON_DELAY_MS = 100;

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(services.loadLexicon, LEXICON_DELAY_MS);
    // The system may end the app at any moment once it has left the foreground.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        services.speaker.stop();
        services.store.flush();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Presentation>
            <ActionSheetProvider useNativeDriver={Platform.OS !== 'web'}>
              <View className="flex-1 bg-page">
                <RootStack />
                <Toast />
              </View>
            </ActionSheetProvider>
          </Presentation>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
