import { Children } from 'react';
import { Stack } from './layout';
import { Text } from './Text';

export function LabelValue({ label, value, children = value }) {
  if (Children.toArray(children).every((child) => child === '')) return null;
  return (
    <Stack gap={2}>
      <Text variant="meta" tone="muted">
        {label}
      </Text>
      {typeof children === 'object' ? children : <Text selectable>{children}</Text>}
    </Stack>
  );
}
