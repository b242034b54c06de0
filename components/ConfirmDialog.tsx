import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET, TYPEFACE, type Palette } from '@/constants/tokens';

import { useLook } from './use-look';

interface Props {
  question: string;
  action: string;
  onAnswer: (confirmed: boolean) => void;
}

/** Asks before something is destroyed. `Alert.alert` does nothing on web. */
export function ConfirmDialog({ question, action, onAnswer }: Props) {
  const [styles, palette] = useLook(paint);
  return (
    <Modal transparent aria-label={question} onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <View style={styles.card}>
          <Text style={styles.text}>{question}</Text>
          <View style={styles.answers}>
            {[false, true].map((confirmed) => (
              <Pressable
                key={String(confirmed)}
                role="button"
                onPress={() => onAnswer(confirmed)}
                style={({ pressed }) => [styles.answer, pressed && styles.pressed]}
              >
                <Text style={[styles.text, confirmed && { color: palette.error }]}>
                  {confirmed ? action : 'Cancel'}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl, backgroundColor: '#00000099' },
    card: {
      width: '100%',
      maxWidth: 400,
      gap: SPACE.l,
      padding: SPACE.xl,
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    text: { color: palette.text, fontFamily: TYPEFACE.medium, fontSize: 16 },
    answers: { flexDirection: 'row', justifyContent: 'flex-end', flexWrap: 'wrap' },
    answer: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.l },
    pressed: { opacity: 0.6 },
  });
