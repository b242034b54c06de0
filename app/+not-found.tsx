import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { BlankSlate } from '@/components/BlankSlate';
import { Frame } from '@/components/Frame';

export default function NotFoundRoute() {
  return (
    <Frame title="Not found">
      <BlankSlate icon="help-outline" title="There is no such screen" hint="The link may be mistyped.">
        <Button label="Open the calculator" onPress={() => router.replace('/')} />
      </BlankSlate>
    </Frame>
  );
}
