// The root of the tree, on whichever services it is given.

import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';
import { View } from '@/components/ui/styled';
import type { Services } from '@/context/services';
import { ServicesContext } from '@/context/services-context';

import { Presentation } from './Presentation';
import { RootStack } from './RootStack';
import { TapFilter } from './TapFilter';
import { useLifecycle } from './use-lifecycle';

export function App({ services }: { services: Services }): ReactElement {
  useLifecycle(services);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Presentation>
          <TapFilter>
            {/* The sheet of iOS itself would be out of the filter's reach. */}
            <ActionSheetProvider useCustomActionSheet useNativeDriver={Platform.OS !== 'web'}>
              <View className="flex-1 bg-page">
                <RootStack />
                <Toast />
              </View>
            </ActionSheetProvider>
          </TapFilter>
        </Presentation>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
