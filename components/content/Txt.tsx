import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLook } from '@/components/hooks/use-look';
import { TYPEFACE, type Palette } from '@/constants/tokens';

interface Props extends TextProps {
  kind?: keyof ReturnType<typeof paint>;
  tone?: 'text' | 'textSoft' | 'accent' | 'onAccent' | 'error' | 'warning';
}

/** Text in one of the app's few styles. */
export function Txt({ kind = 'body', tone, style, ...rest }: Props) {
  const [styles, palette] = useLook(paint);
  return <Text {...rest} style={[styles[kind], tone && { color: palette[tone] }, style]} />;
}

const paint = ({ text, textSoft }: Palette) =>
  StyleSheet.create({
    caption: {
      color: textSoft,
      fontFamily: TYPEFACE.bold,
      fontSize: 11,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
    hint: { color: textSoft, fontFamily: TYPEFACE.medium, fontSize: 13 },
    body: { color: text, fontFamily: TYPEFACE.medium, fontSize: 15 },
    strong: { color: text, fontFamily: TYPEFACE.bold, fontSize: 15 },
    title: { color: text, fontFamily: TYPEFACE.bold, fontSize: 18 },
  });
