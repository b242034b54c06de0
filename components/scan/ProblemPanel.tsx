import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { needsTyping, problemOf, type ScanRecord } from '@/lib/scan/record';
import { keepUnsent, useScans } from '@/store/scans';

import { MathsText } from './MathsText';
import { ProblemForm } from './ProblemForm';
import { StoredPicture } from './StoredPicture';

interface Props {
  scan: ScanRecord;
  canEdit: boolean;
  onSolve: (problem: string) => Promise<unknown>;
}

function ProblemLine({ caption, problem, onEdit }: { caption: string; problem: string; onEdit?: () => void }) {
  const palette = usePalette();
  return (
    <View style={styles.line}>
      <View style={styles.heading}>
        <Txt kind="caption">{caption}</Txt>
        {onEdit && <IconButton icon="create-outline" spoken="Edit" color={palette.accent} onPress={onEdit} />}
      </View>
      <MathsText testID="problem" kind="title">
        {problem}
      </MathsText>
    </View>
  );
}

/** A scan's photo, and under it the problem as a line that can be confirmed or corrected. */
export function ProblemPanel({ scan, canEdit, onSolve }: Props) {
  const unsent = useScans((state) => state.unsent[scan.id]);
  const problem = problemOf(scan);
  const isAsking = needsTyping(scan);
  const edit = () => keepUnsent(scan.id, problem ?? '');
  return (
    <Panel>
      {scan.image && <StoredPicture name={scan.image} spoken="The photo that was sent" style={styles.photo} />}
      {canEdit && (isAsking || unsent !== undefined) ? (
        <ProblemForm
          text={unsent ?? problem ?? ''}
          autoFocus={!isAsking}
          onChange={(text) => keepUnsent(scan.id, text)}
          onSolve={onSolve}
          onCancel={isAsking ? undefined : () => keepUnsent(scan.id, undefined)}
        />
      ) : problem ? (
        <ProblemLine
          caption={scan.typedText ? 'Problem' : 'Problem, as read'}
          problem={problem}
          onEdit={canEdit ? edit : undefined}
        />
      ) : (
        canEdit && <Button kind="soft" icon="create-outline" label="Type the problem" onPress={edit} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  photo: { height: 96 },
  // The button's empty rim reaches into the panel's padding.
  line: { marginTop: -SPACE.m },
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACE.m,
  },
});
