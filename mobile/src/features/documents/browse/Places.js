import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '../../../theme';
import { folderHref, viewHref, VIEWS } from '../places';
import { FolderTree } from './FolderTree';
import { TreeRow } from './TreeRow';

/** The folder tree, and under it the lists that are not folders. */
export function Places({ folder, view, onOpen, onDropFiles }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  return (
    <View role="navigation" aria-label={t('folders')}>
      <FolderTree current={folder} onPick={(picked) => onOpen(folderHref(picked))} onDropFiles={onDropFiles} />
      <View style={styles.divider} />
      {Object.entries(VIEWS).map(([name, icon]) => (
        <TreeRow
          key={name}
          label={t(`views.${name}`)}
          icon={icon}
          current={name === view}
          onPress={() => onOpen(viewHref(name))}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, marginVertical: space.sm, backgroundColor: colors.border },
}));
