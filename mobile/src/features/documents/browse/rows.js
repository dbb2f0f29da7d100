import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Inline, Row, StatusChip, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { useFileDrop } from '../../../platform/fileDrop';
import { makeStyles, space, useIsDesk } from '../../../theme';
import { DocumentChips } from '../DocumentChips';
import { FileIcon } from '../FileIcon';
import { folderHref } from '../places';

// Size, owner and date.
const COLUMNS = [{ width: 64, textAlign: 'right' }, { width: 128 }, { width: 96 }];

// Only someone who can change the permissions has a use for the mark.
const showsOwnAccess = (item) => Boolean(item.acl) && item.can.manage;

function OwnAccess({ item }) {
  const { t } = useTranslation('documents');
  return showsOwnAccess(item) && <StatusChip label={t('access.own')} icon="lock-outline" />;
}

export function FolderRow({ folder, menu, onDropFiles }) {
  const styles = useStyles();
  const { ref, hovering } = useFileDrop((files) => onDropFiles(files, folder), folder.can.edit);
  return (
    <View ref={ref}>
      <Row
        title={folder.name}
        subtitle={showsOwnAccess(folder) && <OwnAccess item={folder} />}
        left={<FileIcon type="folder" />}
        href={folderHref(folder)}
        menu={menu}
        style={hovering && styles.dropTarget}
      />
    </View>
  );
}

export function DocumentRow({ document, menu }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const inColumns = useIsDesk();
  const facts = [
    document.version ? format.size(document.sizeBytes) : t('noFile'),
    document.ownerName,
    format.date(document.updatedAt),
  ];
  const columns = inColumns && (
    <Inline wrap={false} gap={space.lg}>
      {facts.map((fact, index) => (
        <Text key={index} variant="meta" tone="muted" numberOfLines={1} style={COLUMNS[index]}>
          {fact}
        </Text>
      ))}
    </Inline>
  );

  return (
    <Row
      title={document.title}
      subtitle={!inColumns && facts.join(' · ')}
      left={<FileIcon type={document.type} />}
      aside={columns}
      href={`/documents/${document.id}`}
      menu={menu}
    >
      <Inline gap={space.xs}>
        <DocumentChips document={document} />
        <OwnAccess item={document} />
      </Inline>
    </Row>
  );
}

const useStyles = makeStyles(({ tint }) => ({ dropTarget: { backgroundColor: tint('primary') } }));
