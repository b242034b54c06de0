import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Frame } from '@/components/Frame';
import { HistoryRow } from '@/components/history/HistoryRow';
import { IconButton } from '@/components/IconButton';
import { useLook } from '@/components/use-look';
import { CORNER, SPACE, TYPEFACE, type Palette } from '@/constants/tokens';
import { forgetAll, loadHistory, useHistory } from '@/store/history';

export default function HistoryRoute() {
  const [styles, palette] = useLook(paint);
  const { entries, problem } = useHistory();
  const [isAsking, setAsking] = useState(false);
  useEffect(() => void loadHistory(), []);

  const answer = (confirmed: boolean) => {
    setAsking(false);
    if (confirmed) void forgetAll();
  };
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
    <Frame title="History" action={entries?.length ? clear : undefined}>
      {problem && (
        <Text role="alert" style={[styles.hint, { color: palette.error }]}>
          {problem}
        </Text>
      )}
      {entries?.length === 0 ? (
        <View style={styles.empty}>
          <View style={styles.ring}>
            <Ionicons name="time-outline" size={36} color={palette.accent} />
          </View>
          <Text style={styles.title}>No calculations yet</Text>
          <Text style={styles.hint}>Press = and the result is kept here.</Text>
        </View>
      ) : (
        <FlatList data={entries} renderItem={({ item }) => <HistoryRow entry={item} />} />
      )}
      {isAsking && (
        <ConfirmDialog question="Clear all history? This cannot be undone." action="Clear all" onAnswer={answer} />
      )}
    </Frame>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m },
    ring: { padding: SPACE.xl, borderRadius: CORNER.round, backgroundColor: palette.accentTint },
    title: { color: palette.text, fontFamily: TYPEFACE.bold, fontSize: 18 },
    hint: { color: palette.textSoft, fontFamily: TYPEFACE.medium, fontSize: 15, textAlign: 'center' },
  });
