import { ActivityIndicator, StyleSheet } from 'react-native';

import { Notice } from '@/components/content/Notice';
import { usePalette } from '@/components/hooks/use-look';

/** Stands in for pay data that is still being read, or could not be. */
export function Unread({ retry }: { retry?: () => void }) {
  const { accent } = usePalette();
  if (!retry) return <ActivityIndicator aria-label="Loading" color={accent} style={styles.spinner} />;
  return (
    <Notice
      text="Jobs and shifts cannot be opened. If the app is open twice, close the other one."
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
