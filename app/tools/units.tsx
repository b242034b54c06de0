import { Frame } from '@/components/Frame';
import { UnitConverter } from '@/components/units/UnitConverter';

export default function UnitsScreen() {
  return (
    <Frame title="Units">
      <UnitConverter />
    </Frame>
  );
}
