// Stands around each screen of the stack: catches its errors, and spares it all work while it is covered.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createStore } from 'zustand/vanilla';

import { RecordsInViewContext } from '@/context/records-context';
import { useServices } from '@/context/services-context';

import { CrashScreen } from './screens/CrashScreen';

export function ScreenShell({ children }: PropsWithChildren): ReactElement {
  const { observable } = useServices().store;
  const [inView] = useState(() => createStore(() => observable.getState()));

  useFocusEffect(
    useCallback(() => {
      const catchUp = (): void => inView.setState(observable.getState(), true);
      catchUp();
      return observable.subscribe(catchUp);
    }, [inView, observable]),
  );

  return (
    <RecordsInViewContext value={inView}>
      <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
    </RecordsInViewContext>
  );
}
