import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Panel } from '@/components/Panel';
import { AnswerPanel } from '@/components/AnswerPanel';
import { Txt } from '@/components/Txt';
import { describeFailure, type Failure } from '@/lib/scan/failure';
import type { ScanRecord } from '@/lib/scan/record';
import { useIsOnline } from '@/services/network';
import { solveScan, useScans } from '@/store/scans';

import { OfflineNotice } from './OfflineNotice';
import { Progress } from './Progress';
import { Steps } from './Steps';
import { StoredPicture } from './StoredPicture';

export const backToScanner = () => router.dismissTo('/tools/scan');

function FailureNotice({ failure }: { failure: Failure }) {
  const { title, hint } = describeFailure(failure);
  return (
    <Panel role="alert">
      <Txt kind="title" tone="error">
        {title}
      </Txt>
      <Txt tone="textSoft">{hint}</Txt>
    </Panel>
  );
}

/** The photo that was sent, and what came of it. */
export function ScanDetail({ scan }: { scan: ScanRecord }) {
  const isOnline = useIsOnline();
  const uploaded = useScans(({ uploads }) => uploads[scan.id]);
  const [retryFailure, setRetryFailure] = useState<Failure>();
  const failure = scan.status === 'failed' ? scan.failure : retryFailure;
  const isWaiting = uploaded !== undefined;

  return (
    <>
      <Panel>
        <StoredPicture name={scan.image} spoken="The photo that was sent" style={styles.photo} />
        {scan.status === 'done' && (
          <>
            <Txt kind="caption">Problem, as read</Txt>
            <Txt testID="problem" selectable kind="title">
              {scan.solution.problemText}
            </Txt>
          </>
        )}
      </Panel>
      {scan.status === 'done' && (
        <>
          <Steps steps={scan.solution.steps} />
          <AnswerPanel
            caption="Answer"
            figure={scan.solution.answer.replaceAll(' or ', '\nor ')}
            sentence="Check that the problem was read as it is printed."
          />
        </>
      )}
      {isWaiting ? <Progress uploaded={uploaded} /> : failure && <FailureNotice failure={failure} />}
      {isOnline === false && <OfflineNotice />}
      <ButtonRow>
        <Button
          kind="soft"
          icon="refresh-outline"
          label="Retry"
          disabled={!isOnline || isWaiting}
          onPress={() => solveScan(scan).then(setRetryFailure)}
        />
        <Button icon="scan-outline" label="New scan" onPress={backToScanner} />
      </ButtonRow>
      <Txt kind="hint" style={styles.hint}>
        Saved in Past scans, on this device.
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 120 }, hint: { textAlign: 'center' } });
