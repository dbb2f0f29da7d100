import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Touchable } from './Touchable';

export function Card({ padded = true, style, children, ...props }) {
  const styles = useStyles();
  const Container = props.onPress || props.href ? Touchable : View;
  return (
    <Container style={[styles.card, padded && styles.padded, style]} {...props}>
      {padded ? children : <View style={styles.rows}>{children}</View>}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.gap },
  // Hides the last row's divider behind the card's own border.
  rows: { marginBottom: -1 },
}));
