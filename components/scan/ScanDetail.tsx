import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AnswerPanel } from '@/components/content/AnswerPanel';
import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { SPACE } from '@/constants/tokens';
import { describeFailure, type Failure } from '@/lib/scan/failure';
import { needsTyping, type ScanRecord } from '@/lib/scan/record';
import { useIsOnline } from '@/services/network';
import { discardPhoto, useFramedPhoto } from '@/store/framed-photo';
import { solveScan, useScans } from '@/store/scans';

import { CannotSend, useMaySend } from './CannotSend';
import { ProblemPanel } from './ProblemPanel';
import { Progress } from './Progress';
import { backToScanner } from './routes';
import { Steps } from './Steps';

function FailureNotice({ failure }: { failure: Failure }) {
  const { title, hint, tone } = describeFailure(failure);
  return (
    <Panel role="alert" style={styles.failure}>
      <Txt kind="title" tone={tone}>
        {title}
      </Txt>
      <Txt tone="textSoft">{hint}</Txt>
    </Panel>
  );
}

function takeNewPhoto() {
  discardPhoto();
  backToScanner();
}

/** What was sent, and what came of it. */
export function ScanDetail({ scan }: { scan: ScanRecord }) {
  const isOnline = useIsOnline();
  const maySend = useMaySend();
  const hasPhoto = useFramedPhoto(({ framed }) => !!framed);
  const uploaded = useScans(({ uploads }) => uploads[scan.id]);
  const [retryFailure, setRetryFailure] = useState<Failure>();
  const isWaiting = uploaded !== undefined;
  const leaving = needsTyping(scan) ? 'soft' : 'main';
  const solve = (correction?: string) => solveScan(scan, correction).then(setRetryFailure);

  return (
    <>
      <CannotSend />
      {scan.status === 'failed' && <FailureNotice failure={scan.failure} />}
      <ProblemPanel scan={scan} canEdit={maySend && !isWaiting} onSolve={solve} />
      {scan.status === 'done' && (
        <>
          <Steps steps={scan.solution.steps} />
          <AnswerPanel
            caption="Answer"
            figure={scan.solution.answer.replaceAll(' or ', '\nor ')}
            sentence={scan.typedText ? undefined : 'Check that the problem was read as it is printed.'}
          />
        </>
      )}
      {isWaiting ? (
        <Progress uploaded={scan.typedText ? 1 : uploaded} />
      ) : (
        retryFailure && <FailureNotice failure={retryFailure} />
      )}
      {maySend && hasPhoto && (
        <Button kind={leaving} icon="crop-outline" label="Back to the photo" onPress={backToScanner} />
      )}
      {maySend && (
        <ButtonRow>
          <Button
            kind="soft"
            icon="refresh-outline"
            label="Retry"
            disabled={!isOnline || isWaiting}
            onPress={() => solve()}
          />
          <Button
            kind={hasPhoto ? 'soft' : leaving}
            icon="scan-outline"
            label={hasPhoto ? 'New photo' : 'New scan'}
            onPress={takeNewPhoto}
          />
        </ButtonRow>
      )}
      <Txt kind="hint" style={styles.hint}>
        Saved in Past scans, on this device.
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({ failure: { gap: SPACE.xs }, hint: { textAlign: 'center' } });
