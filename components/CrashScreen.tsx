import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Frame } from './Frame';

/** Stands in for a screen that threw, so that none goes blank. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Frame>
      <EmptyState icon="alert-circle-outline" title="This screen could not be shown" hint={error.message}>
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Frame>
  );
}
