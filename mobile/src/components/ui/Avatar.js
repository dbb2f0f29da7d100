import { View } from 'react-native';
import { sizedStyles, useTints } from '../../theme';
import { Text } from './Text';

const TONES = ['blue', 'violet', 'green', 'amber', 'secondary', 'orange'];

const stylesOf = sizedStyles((size) => ({
  circle: { width: size, height: size, borderRadius: size / 2, alignItems: 'center', justifyContent: 'center' },
  initials: { fontSize: size * 0.4, lineHeight: size * 0.6 },
}));

export function Avatar({ name = '', size = 32 }) {
  const tints = useTints();
  const styles = stylesOf(size);
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => [...word][0]).join('');
  const tone = TONES[[...name].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 9973, 0) % TONES.length];
  return (
    <View aria-hidden style={[styles.circle, tints[tone]]}>
      <Text bold tone={tone} allowFontScaling={false} style={styles.initials}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
