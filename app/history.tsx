import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { BlankSlate } from '@/components/BlankSlate';
import { Frame } from '@/components/Frame';
import { HistoryRow } from '@/components/history/HistoryRow';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/use-look';
import { forgetAll, loadHistory, useHistory } from '@/store/history';

export default function HistoryRoute() {
  const palette = usePalette();
  const { entries, problem } = useHistory();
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
          <FlatList data={entries} windowSize={7} renderItem={({ item }) => <HistoryRow entry={item} />} />
        </GestureHandlerRootView>
      )}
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
