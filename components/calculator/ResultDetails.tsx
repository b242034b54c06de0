import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useCopy } from '@/components/use-copy';
import { describeError } from '@/lib/calculator';
import { DETAIL_DIGITS, longDigits, shortFraction } from '@/lib/calculator/details';
import { writeShown, type ResultPiece } from '@/lib/calculator/pieces';
import { localizeAll } from '@/lib/decimal';
import { UNGROUPED, useNumberStyle } from '@/store/settings';

export function ResultDetails({ result, onClose }: { result: ResultPiece; onClose: () => void }) {
  const style = useNumberStyle();
  const [copy, outcome] = useCopy();
  const digits = longDigits(result.value);
  const fraction = shortFraction(result.value);
  return (
    <Dialog title="Result" onClose={onClose}>
      {digits.ok ? (
        <>
          <Txt kind="caption">{digits.value.rounded ? `To ${DETAIL_DIGITS} digits` : 'Exactly'}</Txt>
          <Txt testID="digits" kind="title" tone="accent" selectable>
            {writeShown(digits.value, style)}
          </Txt>
        </>
      ) : (
        <Notice text={describeError(digits.error)} />
      )}
      {fraction && (
        <>
          <Txt kind="caption">As a fraction</Txt>
          <Txt testID="fraction" kind="title" selectable>
            {localizeAll(fraction.replace('-', '−'), style)}
          </Txt>
        </>
      )}
      <ButtonRow>
        <Button kind="soft" icon="copy-outline" label="Copy" onPress={() => copy(writeShown(result, UNGROUPED))} />
        {digits.ok && digits.value.text !== result.text && (
          <Button kind="soft" label="Copy all digits" onPress={() => copy(writeShown(digits.value, UNGROUPED))} />
        )}
        <Button label="Close" onPress={onClose} />
      </ButtonRow>
      {outcome && (
        <Txt role="status" kind="hint">
          {outcome}
        </Txt>
      )}
    </Dialog>
  );
}
