import { Display } from '@/components/calculator/Display';
import { Keypad } from '@/components/calculator/Keypad';
import { useKeyboard } from '@/components/calculator/use-keyboard';
import { Frame } from '@/components/Frame';

export default function CalculatorRoute() {
  useKeyboard();
  return (
    <Frame isTab scrolls={false}>
      <Display />
      <Keypad />
    </Frame>
  );
}
