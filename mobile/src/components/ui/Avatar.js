import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from './Text';

const TONES = ['blue', 'violet', 'green', 'amber', 'secondary', 'orange'];

export function Avatar({ name = '', size = 32 }) {
  const { tint } = useTheme();
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => [...word][0]).join('');
  const tone = TONES[[...name].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 9973, 0) % TONES.length];
  const circle = { width: size, height: size, borderRadius: size / 2, alignItems: 'center', justifyContent: 'center' };
  return (
    <View aria-hidden style={[circle, { backgroundColor: tint(tone) }]}>
      <Text bold tone={tone} allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
