import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SIZE, useColors } from './theme';

interface PictureProps {
  /** Gives the initial and its tint where there is no photo. */
  name: string;
  source?: ImageSource | undefined;
  size?: keyof typeof SIZE.picture;
}

export function Picture({ name, source, size = 'small' }: PictureProps) {
  const { tints } = useColors();
  const letters = [...name.trim()];
  const tint = tints[letters.reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0) % tints.length];
  const side = SIZE.picture[size];
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side, backgroundColor: tint }]}>
      {source ? (
        <Image
          source={source}
          recyclingKey={source.uri}
          contentFit="cover"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text type={size === 'small' ? 'strong' : 'display'} allowFontScaling={false}>
          {(/[\p{L}\p{N}]/u.exec(name) ?? letters)[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

/** Shown whole, for a picture that has to be read. */
export function LargePicture({ label, source }: { label: string; source: ImageSource | undefined }) {
  return <Image source={source} accessibilityLabel={label} contentFit="contain" style={styles.large} />;
}

export function Logo() {
  return <Image source={require('../../assets/icon.png') as number} accessibilityLabel="" style={styles.logo} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  large: { height: SIZE.viewfinder },
  logo: { width: SIZE.control, height: SIZE.control, borderRadius: RADIUS },
});
