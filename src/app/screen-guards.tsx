// What stands in for a screen that has thrown, or that still waits for the words.

import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { LexiconGate } from './LexiconGate';
import { CrashScreen } from './screens/CrashScreen';

export function guarded({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

export function guardedWithWords({ children }: PropsWithChildren): ReactElement {
  return guarded({ children: <LexiconGate>{children}</LexiconGate> });
}
