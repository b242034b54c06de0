import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Display } from '@/components/calculator/Display';
import { Keypad } from '@/components/calculator/Keypad';
import { useLook } from '@/components/use-look';
import { CONTENT_WIDTH, SPACE, type Palette } from '@/constants/tokens';

export default function CalculatorRoute() {
  const [styles] = useLook(paint);
  return (
    <SafeAreaView style={styles.page}>
      <View role="main" style={styles.content}>
        <Display />
        <Keypad />
      </View>
    </SafeAreaView>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    content: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: SPACE.l, gap: SPACE.m },
  });
