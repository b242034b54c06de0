import { Display } from '@/components/calculator/Display';
import { Keypad } from '@/components/calculator/Keypad';
import { Frame } from '@/components/Frame';

export default function CalculatorRoute() {
  return (
    <Frame>
      <Display />
      <Keypad />
    </Frame>
  );
}
