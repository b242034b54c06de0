import { Frame } from '@/components/frame/Frame';
import { UnitConverter } from '@/components/units/UnitConverter';

export default function UnitsScreen() {
  return (
    <Frame title="Units">
      <UnitConverter />
    </Frame>
  );
}
