// Applies the chosen language and theme to everything below it.

import { getLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import {
  LangContext,
  ReducedMotionContext,
  SchemeContext,
  TextScaleContext,
} from '@/context/presentation-context';
import { useSettings } from '@/hooks/use-records';
import { declareLanguage } from '@/i18n/declare-language';
import { langOfDevice } from '@/models/language';
import { applyTheme } from '@/styles/apply-theme';
import { PALETTES } from '@/styles/colors';
import { useSystemTextScale } from '@/styles/text-scale';

import { useSystemReducesMotion } from './use-system-reduces-motion';

export function Presentation({ children }: PropsWithChildren): ReactElement {
  const [{ lang: chosenLang, theme, onboarded }] = useSettings();
  const isMotionReduced = useSystemReducesMotion();
  const textScale = useSystemTextScale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const barInk = scheme === 'dark' ? 'light' : 'dark';
  const lang = onboarded ? chosenLang : langOfDevice(getLocales()[0].languageCode);

  useLayoutEffect(() => applyTheme(theme), [theme]);
  useEffect(() => declareLanguage(lang), [lang]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  return (
    <LangContext value={lang}>
      <SchemeContext value={scheme}>
        <StatusBar style={barInk} />
        <NavigationBar style={barInk} />
        <ReducedMotionContext value={isMotionReduced}>
          <TextScaleContext value={textScale}>{children}</TextScaleContext>
        </ReducedMotionContext>
      </SchemeContext>
    </LangContext>
  );
}
