import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFolder } from '../../../api/documents';
import { useUser } from '../../../auth/session';
import { Card, QueryState, Text, Toggle } from '../../../components/ui';
import { InheritedAccess } from './AccessList';
import { AclEditor } from './AclEditor';

/** A form's entries, which carry names, as the server takes them. */
export const toAcl = (entries) => entries && entries.map(({ name, ...entry }) => entry);

/** The form's `acl`, for something new in a folder: who will see it, and a way to narrow that. */
export function AudienceField({ folderId }) {
  const { t } = useTranslation('documents');
  const { value, onChange } = useController({ name: 'acl' }).field;
  const { id, displayName } = useUser();
  const parent = useFolder(folderId);
  const onlyMe = [{ principalType: 'user', principalId: id, level: 'manage', name: displayName }];

  return (
    <Card>
      <Text variant="item">{t('access.whoWillSee')}</Text>
      {value ? (
        <AclEditor entries={value} onChange={onChange} />
      ) : (
        <QueryState query={parent} rows={1}>
          {(folder) => (
            <InheritedAccess entries={folder.access.entries} from={folder.acl ? folder : folder.access.inheritedFrom} />
          )}
        </QueryState>
      )}
      <Toggle
        label={t('access.narrow')}
        value={Boolean(value)}
        onChange={(narrowed) => onChange(narrowed ? onlyMe : null)}
      />
    </Card>
  );
}
