import type { ErrorBoundaryProps } from 'expo-router';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';

import { Frame } from './Frame';

/** Stands in for a screen that threw, so that none goes blank. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Frame>
      <BlankSlate icon="alert-circle-outline" title="This screen could not be shown" hint={error.message}>
        <Button label="Try again" onPress={retry} />
      </BlankSlate>
    </Frame>
  );
}
