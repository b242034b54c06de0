import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { Txt } from '@/components/content/Txt';
import { useLook } from '@/components/hooks/use-look';
import { CORNER, type Palette } from '@/constants/tokens';
import { locateFile } from '@/services/files';

interface Props {
  name: string;
  /** Without it the picture is decoration. */
  spoken?: string;
  style: ViewProps['style'];
}

/** A file of the app's. It may be gone: a backup brings the scans to a new phone, but not their photos. */
export function StoredPicture({ name, spoken, style }: Props) {
  const [styles] = useLook(paint);
  const [uri, setUri] = useState<string | null>();
  useEffect(() => void locateFile(name).then(setUri, () => setUri(null)), [name]);
  return (
    <View aria-hidden={!spoken} style={[styles.box, style]}>
      {uri && (
        <Image accessible={!!spoken} aria-label={spoken} source={{ uri }} resizeMode="contain" style={styles.picture} />
      )}
      {uri === null && !!spoken && (
        <Txt kind="hint" style={styles.gone}>
          The photo is not on this device.
        </Txt>
      )}
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    box: { justifyContent: 'center', overflow: 'hidden', borderRadius: CORNER.field, backgroundColor: palette.field },
    picture: { flex: 1 },
    gone: { textAlign: 'center' },
  });
