import { useCallback, useState } from 'react';

import { AnswerPanel, AnswerLine } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { Button } from '@/components/controls/Button';
import { Decimal } from '@/lib/decimal';
import { isUsable } from '@/lib/tools/read-field';
import { toDuration, toWords } from '@/lib/tools/time';

import { NoResult } from '../tools/NoResult';
import { useFigures } from '../tools/use-figures';
import { DurationRow, type Row } from './DurationRow';

const FEWEST_ROWS = 2;

const blankRow = (id: number): Row => ({ id, text: '', reading: {}, isSubtracted: false });

function signedHours({ reading, isSubtracted }: Row): Decimal {
  const hours = reading.read?.value ?? Decimal.ZERO;
  return isSubtracted ? hours.negate() : hours;
}

export function DurationSum() {
  const figures = useFigures();
  const [rows, setRows] = useState(() => Array.from({ length: FEWEST_ROWS }, (_, id) => blankRow(id)));
  const replace = useCallback(
    (id: number, next?: Row) => setRows((all) => all.flatMap((row) => (row.id === id ? (next ?? []) : row))),
    [],
  );
  const add = () =>
    setRows((all) => [...all, { ...blankRow(Math.max(...all.map(({ id }) => id)) + 1), autoFocus: true }]);
  const readings = rows.map((row) => row.reading);
  const total = readings.every(isUsable) && readings.some(({ read }) => read) && Decimal.sum(rows.map(signedHours));

  return (
    <>
      <Panel>
        {rows.map((row, index) => (
          <DurationRow
            key={row.id}
            row={row}
            place={index + 1}
            isRemovable={rows.length > FEWEST_ROWS}
            onReplace={replace}
          />
        ))}
        <Button kind="soft" icon="add" label="Add a row" onPress={add} />
      </Panel>
      {total ? (
        <AnswerPanel
          caption="Total"
          figure={figures.duration(toDuration(total))}
          sentence={figures.duration(toWords(total))}
        >
          <AnswerLine label="In decimal hours" figure={figures.result(total)} />
        </AnswerPanel>
      ) : (
        <NoResult caption="Total" fields={readings} prompt="Enter the durations. Tap a row’s + to subtract it." />
      )}
    </>
  );
}
