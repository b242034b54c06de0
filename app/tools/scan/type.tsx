import { router } from 'expo-router';

import { Panel } from '@/components/content/Panel';
import { Frame } from '@/components/frame/Frame';
import { CannotSend, useMaySend } from '@/components/scan/CannotSend';
import { ProblemForm } from '@/components/scan/ProblemForm';
import { solutionRoute } from '@/components/scan/routes';
import { StorageNotice } from '@/components/scan/StorageNotice';
import { addTypedScan, keepUnsent, NEW_PROBLEM, solveScan, useScans } from '@/store/scans';

async function solve(problem: string) {
  const scan = await addTypedScan(problem);
  if (!scan) return;
  void solveScan(scan);
  router.replace(solutionRoute(scan));
}

export default function TypeProblemRoute() {
  const text = useScans(({ unsent }) => unsent[NEW_PROBLEM] ?? '');
  const maySend = useMaySend();
  return (
    <Frame title="Type a problem">
      <StorageNotice />
      <CannotSend />
      {maySend && (
        <Panel>
          <ProblemForm autoFocus text={text} onChange={(typed) => keepUnsent(NEW_PROBLEM, typed)} onSolve={solve} />
        </Panel>
      )}
    </Frame>
  );
}
