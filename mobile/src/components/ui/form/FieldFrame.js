import { makeStyles, radius, space, TOUCH_TARGET, type } from '../../../theme';
import { requireLabel } from '../actions';
import { Stack } from '../layout';
import { Text } from '../Text';

export function FieldNote({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} variant="meta" tone={error ? 'error' : 'muted'}>
      {error || hint}
    </Text>
  );
}

/** The label above a control, and its error or hint below. The control names itself to screen readers. */
export function FieldFrame({ label, hint, error, style, children }) {
  const styles = useFieldStyles();
  return (
    <Stack gap={space.xs} style={style}>
      <Text aria-hidden variant="meta" tone="muted" style={styles.label}>
        {requireLabel(label)}
      </Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

/** The outlined box that all controls share. */
export function useBoxStyle({ error, disabled }) {
  const styles = useFieldStyles();
  return [styles.box, error && styles.invalid, disabled && styles.disabled];
}

const useFieldStyles = makeStyles(({ colors }) => ({
  label: { fontWeight: '600' },
  box: {
    ...type.input,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'solid',
    outlineColor: colors.primary,
    borderColor: colors.outline,
    color: colors.text,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  disabled: { color: colors.muted, backgroundColor: colors.panel },
}));
