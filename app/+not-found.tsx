import { router } from 'expo-router';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Button } from '@/components/controls/Button';
import { Frame } from '@/components/frame/Frame';

export default function NotFoundRoute() {
  return (
    <Frame title="Not found">
      <BlankSlate icon="help-outline" title="There is no such screen" hint="The link may be mistyped.">
        <Button label="Open the calculator" onPress={() => router.replace('/')} />
      </BlankSlate>
    </Frame>
  );
}
