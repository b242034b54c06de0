import { useState } from 'react';

import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useOneJob } from '@/components/controls/Tap';
import { TextField } from '@/components/fields/TextField';
import { problemTextSchema } from '@/lib/solve/problem';
import { useIsOnline } from '@/services/network';

interface Props {
  text: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
  /** Gets the problem on one line. */
  onSolve: (problem: string) => Promise<unknown>;
  onCancel?: () => void;
}

/** The field in which a problem is typed, confirmed or corrected. */
export function ProblemForm({ text, autoFocus, onChange, onSolve, onCancel }: Props) {
  const isOnline = useIsOnline();
  const [run, isBusy] = useOneJob();
  const [wasRefused, setRefused] = useState(false);
  const { data: problem, error } = problemTextSchema.safeParse(text);
  const solve = () => {
    setRefused(!problem);
    if (problem && isOnline) void run(() => onSolve(problem));
  };
  return (
    <>
      <TextField
        label="Problem"
        hint="Type ^ for a power, / for a fraction and sqrt(2) for a root."
        error={wasRefused || text.trim() ? error?.issues[0]?.message : undefined}
        value={text}
        onChangeText={onChange}
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="go"
        // The web has no `submitBehavior`.
        blurOnSubmit
        onSubmitEditing={solve}
      />
      <ButtonRow>
        {onCancel && <Button kind="soft" label="Cancel" onPress={onCancel} />}
        <Button icon="send-outline" label="Solve" disabled={!isOnline} busy={isBusy} onPress={solve} />
      </ButtonRow>
      <Txt kind="hint">
        Scan works out arithmetic, fractions, percentages and roots. With one letter it expands, factorises, and solves
        a linear or quadratic equation.
      </Txt>
    </>
  );
}
