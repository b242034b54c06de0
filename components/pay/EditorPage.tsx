import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/content/Notice';
import { Button } from '@/components/controls/Button';
import { useLook } from '@/components/hooks/use-look';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { SPACE, type Palette } from '@/constants/tokens';

import { ReadOnlyNotice } from './ReadOnlyNotice';

interface Props {
  /** Why the last try failed. */
  refusal?: string;
  saveLabel?: string;
  onSave?: () => void;
  removal?: { label: string; question: string; detail: string; onConfirm: () => void };
  children: ReactNode;
}

/** A form that scrolls above its Save button, in a `Frame` that does not scroll. */
export function EditorPage({ refusal, saveLabel = 'Save', onSave, removal, children }: Props) {
  const [styles] = useLook(paint);
  const [isAsking, setAsking] = useState(false);
  return (
    <View style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <ReadOnlyNotice />
        {children}
        {removal && <Button kind="danger" icon="trash-outline" label={removal.label} onPress={() => setAsking(true)} />}
      </ScrollView>
      {onSave && (
        <View style={styles.bar}>
          {!!refusal && <Notice text={refusal} />}
          <Button label={saveLabel} onPress={onSave} />
        </View>
      )}
      {removal && isAsking && <ConfirmDialog {...removal} action="Delete" onClose={() => setAsking(false)} />}
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    // Takes back the frame's padding, so that the form scrolls to the edges.
    page: { flex: 1, margin: -SPACE.l },
    form: { gap: SPACE.m, padding: SPACE.l },
    bar: {
      gap: SPACE.s,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.m,
      borderTopWidth: 1,
      borderColor: palette.hairline,
    },
  });
