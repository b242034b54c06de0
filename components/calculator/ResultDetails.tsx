import { Notice } from '@/components/content/Notice';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useCopy } from '@/components/hooks/use-copy';
import { Dialog } from '@/components/overlays/Dialog';
import { describeError } from '@/lib/calculator';
import { DETAIL_DIGITS, formOfResult, longDigits, writeExact } from '@/lib/calculator/details';
import type { KeptResult } from '@/lib/calculator/keep';
import { writeShown } from '@/lib/calculator/pieces';
import { UNGROUPED, useNumberStyle } from '@/store/settings';

export function ResultDetails({ result, onClose }: { result: KeptResult; onClose: () => void }) {
  const style = useNumberStyle();
  const [copy, outcome] = useCopy();
  const digits = longDigits(result.value);
  const form = formOfResult(result.value);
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
      {form && (
        <>
          <Txt kind="caption">Exact form</Txt>
          <Txt testID="fraction" kind="title" selectable>
            {writeExact(form, style)}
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
