import { useEffect, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Notice } from '@/components/content/Notice';
import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { Frame } from '@/components/frame/Frame';
import { byDay } from '@/components/history/days';
import { DeletedBar } from '@/components/history/DeletedBar';
import { HistoryRow } from '@/components/history/HistoryRow';
import { usePalette } from '@/components/hooks/use-look';
import { useNow } from '@/components/hooks/use-now';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { SPACE } from '@/constants/tokens';
import { forgetAll, loadHistory, useHistory } from '@/store/history';

export default function HistoryRoute() {
  const palette = usePalette();
  const { entries, problem } = useHistory();
  const now = useNow(60_000);
  const [isAsking, setAsking] = useState(false);
  useEffect(() => void loadHistory(), []);

  const clear = (
    <IconButton
      icon="trash-outline"
      spoken="Clear all"
      color={palette.error}
      fill={palette.errorWash}
      onPress={() => setAsking(true)}
    />
  );

  return (
    <Frame title="History" scrolls={false} action={entries?.length ? clear : undefined}>
      {problem && <Notice text={problem} action={{ label: 'Retry', onPress: loadHistory }} />}
      {entries?.length === 0 ? (
        <BlankSlate icon="time-outline" title="No calculations yet" hint="Press = and the result is kept here." />
      ) : (
        <GestureHandlerRootView>
          <SectionList
            sections={byDay(entries ?? [], now)}
            windowSize={7}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <Txt role="heading" aria-level={2} kind="caption" style={styles.day}>
                {section.title}
              </Txt>
            )}
            renderItem={({ item }) => <HistoryRow entry={item} />}
          />
        </GestureHandlerRootView>
      )}
      <DeletedBar />
      {isAsking && (
        <ConfirmDialog
          question="Clear all history?"
          detail="This cannot be undone."
          action="Clear all"
          onConfirm={forgetAll}
          onClose={() => setAsking(false)}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ day: { padding: SPACE.xs, paddingBottom: SPACE.s } });
