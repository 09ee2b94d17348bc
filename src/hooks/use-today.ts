// The learner's calendar day, read anew whenever the screen or the app comes back into view.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { dayOf } from '@/models/schedule';

export function useToday(): number {
  const navigation = useNavigation();
  const [today, setToday] = useState(() => dayOf(new Date()));
  useEffect(() => {
    const readClock = (): void => setToday(dayOf(new Date()));
    const stopListening = navigation.addListener('focus', readClock);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      stopListening();
      subscription.remove();
    };
  }, [navigation]);
  return today;
}
