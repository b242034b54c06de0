import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { useLook } from '@/components/use-look';
import { CORNER, type Palette } from '@/constants/tokens';
import { locateFile } from '@/services/files';

interface Props {
  name: string;
  /** Without it the picture is decoration. */
  spoken?: string;
  style: ViewProps['style'];
}

/** A file of the app's. If it is gone, its box stays empty. */
export function StoredPicture({ name, spoken, style }: Props) {
  const [styles] = useLook(paint);
  const [uri, setUri] = useState<string>();
  useEffect(() => void locateFile(name).then(setUri, () => setUri(undefined)), [name]);
  return (
    <View aria-hidden={!spoken} style={[styles.box, style]}>
      {uri && (
        <Image accessible={!!spoken} aria-label={spoken} source={{ uri }} resizeMode="contain" style={styles.picture} />
      )}
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    box: { overflow: 'hidden', borderRadius: CORNER.field, backgroundColor: palette.field },
    picture: { flex: 1 },
  });
