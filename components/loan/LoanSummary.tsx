import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AnswerPanel, AnswerLine } from '@/components/content/AnswerPanel';
import { Button } from '@/components/controls/Button';
import { planRepayment, type Loan } from '@/lib/tools/loan';

import { useFigures } from '../tools/use-figures';
import { AmortisationTable } from './AmortisationTable';
import { writeDueDay } from './due-day';

export function LoanSummary({ loan, startDay }: { loan: Loan; startDay: string }) {
  const { money } = useFigures();
  const [showsTable, setShowsTable] = useState(false);
  const { payment, lastPayment, totalPaid, totalInterest, count, listInstalments } = planRepayment(loan);
  const [first, last] = [writeDueDay(startDay, 1), writeDueDay(startDay, count)];
  const schedule = count === 1 ? `1 payment, on ${first}.` : `${count} payments, from ${first} to ${last}.`;
  const openTable = () => {
    Keyboard.dismiss();
    setShowsTable(true);
  };

  return (
    <>
      <AnswerPanel
        caption="Monthly payment"
        figure={money(payment)}
        sentence={count < loan.months ? `${schedule} The rounded payment clears the loan early.` : schedule}
      >
        {!lastPayment.equals(payment) && <AnswerLine label="Last payment" figure={money(lastPayment)} />}
        <AnswerLine label="Total paid" figure={money(totalPaid)} />
        <AnswerLine label="Total interest" figure={money(totalInterest)} />
      </AnswerPanel>
      <Button label="Amortisation table" icon="list-outline" onPress={openTable} />
      {showsTable && (
        <AmortisationTable instalments={listInstalments()} startDay={startDay} onClose={() => setShowsTable(false)} />
      )}
    </>
  );
}
