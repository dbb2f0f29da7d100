import { useTranslation } from 'react-i18next';
import { Dropdown } from 'react-native-element-dropdown';
import { makeStyles, radius, type, useTheme } from '../../../theme';
import { Icon } from '../Icon';
import { useBoxStyle } from './FieldFrame';

const SEARCH_FROM = 15;

export function SelectControl({ label, labels, chosen, onChoose, placeholder, error, disabled }) {
  const { t } = useTranslation();
  const { colors, tint } = useTheme();
  const styles = useStyles();
  const box = useBoxStyle({ error, disabled });
  return (
    <Dropdown
      accessibilityLabel={`${label}: ${labels[chosen] ?? placeholder}`}
      data={labels.map((text, index) => ({ text, position: String(index) }))}
      labelField="text"
      valueField="position"
      value={String(chosen)}
      onChange={({ position }) => onChoose(Number(position))}
      placeholder={placeholder}
      disable={disabled}
      search={labels.length >= SEARCH_FROM}
      searchPlaceholder={t('search')}
      searchPlaceholderTextColor={colors.muted}
      activeColor={tint('primary')}
      renderRightIcon={() => <Icon name="chevron-down" size={20} />}
      style={box}
      containerStyle={styles.list}
      selectedTextStyle={styles.text}
      itemTextStyle={styles.text}
      inputSearchStyle={styles.text}
      placeholderStyle={styles.placeholder}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { borderRadius: radius.md, borderColor: colors.border, backgroundColor: colors.card, overflow: 'hidden' },
  text: { ...type.input, color: colors.text },
  placeholder: { ...type.input, color: colors.muted },
}));
