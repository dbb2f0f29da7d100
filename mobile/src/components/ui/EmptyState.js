import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon = 'tray', title, message, action }) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={40} />
      <Text variant="section" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action ? <Button variant="outline" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
  centred: { textAlign: 'center', maxWidth: 420 },
  action: { marginTop: space.sm },
});
