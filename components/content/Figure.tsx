import { useState } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { TYPEFACE } from '@/constants/tokens';

/** The widest digit of the typeface, as a share of the font size. */
const DIGIT_WIDTH = 0.66;
const SMALLEST = 13;

/** The largest font size at which `figure` fits one line. */
export function fittingSize(figure: string, width: number): number {
  // A mark is half as wide as a digit.
  const digits = figure.length - (figure.match(/[.,:\s]/g)?.length ?? 0) / 2;
  return Math.floor(width / (DIGIT_WIDTH * Math.max(1, digits)));
}

interface Props extends TextProps {
  children: string;
  largest: number;
}

/** A large figure that shrinks to fit its line. Below a legible size it wraps, so that no digit is cut. */
export function Figure({ children, largest, style, ...text }: Props) {
  const [width, setWidth] = useState(240);
  const fitting = children.split('\n').map((line) => fittingSize(line, width));
  return (
    <View style={styles.room} onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <Text
        {...text}
        allowFontScaling={false}
        style={[styles.figure, style, { fontSize: Math.max(SMALLEST, Math.min(largest, ...fitting)) }]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ room: { alignSelf: 'stretch' }, figure: { fontFamily: TYPEFACE.bold } });
