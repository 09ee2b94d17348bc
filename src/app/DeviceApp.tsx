// The app on a real device: its files, its audio and the bundled course.

import { NotoNaskhArabic_500Medium } from '@expo-google-fonts/noto-naskh-arabic/500Medium';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import once from 'lodash/once';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { catchLeakedRejections } from '@/audio/catch-leaked-rejections';
import { createExpoPlayer } from '@/audio/expo-player';
import { ICON_FONTS } from '@/components/ui/Icon';
import { createServices } from '@/context/services';
import { bundledCatalog } from '@/course/bundled-catalog';
import { deviceBackend } from '@/storage/device-backend';
import { applyTheme } from '@/styles/apply-theme';
import { ARABIC_FONT } from '@/styles/typography';

import { App } from './App';

void SplashScreen.preventAutoHideAsync();
catchLeakedRejections();

const importBulk = once(() => import('./bundled-bulk'));

const services = createServices({
  backend: deviceBackend,
  player: createExpoPlayer(async () => (await importBulk()).bundledSounds, Platform.OS),
  catalog: bundledCatalog,
  fetchLexicon: async () => (await importBulk()).bundledLexicon,
});

// Before the first frame, so that the other theme does not flash.
applyTheme(services.store.get('settings').theme);

export function DeviceApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ [ARABIC_FONT]: NotoNaskhArabic_500Medium, ...ICON_FONTS });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? <App services={services} /> : null;
}
