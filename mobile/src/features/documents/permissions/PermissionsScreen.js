import { useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACCESS_LEVELS } from '../../../../../domain/permissions';
import {
  Card,
  FormScreen,
  LabelValue,
  Stack,
  Text,
  Toggle,
  Refused,
  useForm,
  WhenLoaded,
} from '../../../components/ui';
import { goBack } from '../../../navigation/goBack';
import { KINDS } from '../kinds';
import { InheritedAccess } from './AccessList';
import { AclEditor } from './AclEditor';
import { toAcl } from './AudienceField';

function AclField({ item }) {
  const { t } = useTranslation('documents');
  const { value, onChange } = useController({ name: 'acl' }).field;
  const inherited = item.parentAccess ?? (item.acl ? null : item.access);

  return (
    <Card>
      {!item.isRoot && (
        <Toggle
          label={t('access.inherit')}
          hint={t(value ? 'access.ownHint' : 'access.inheritHint')}
          value={!value}
          onChange={(inherits) => onChange(inherits ? null : item.access.entries)}
        />
      )}
      {value && <AclEditor entries={value} onChange={onChange} />}
      {!value && inherited && <InheritedAccess entries={inherited.entries} from={inherited.inheritedFrom} />}
      {!value && !inherited && <Text tone="muted">{t('access.hiddenParent')}</Text>}
    </Card>
  );
}

function PermissionsForm({ kind, item }) {
  const { t } = useTranslation('documents');
  const back = kind.hrefOf(item);
  const form = useForm({
    defaultValues: { acl: item.acl && item.access.entries },
    record: item,
    toBody: ({ acl }) => ({ acl: toAcl(acl) }),
    save: (changes) => kind.update(item.id, changes),
    success: t('access.saved'),
    onSaved: () => goBack(back),
  });

  return (
    <FormScreen form={form} title={t('access.title')} subtitle={kind.nameOf(item)} back={back}>
      <AclField item={item} />
      <Stack>
        {ACCESS_LEVELS.map((level) => (
          <LabelValue key={level} label={t(`access.levels.${level}`)} value={t(`access.meanings.${level}`)} />
        ))}
        <Text variant="meta" tone="muted">
          {t('access.adminsAlways')}
        </Text>
      </Stack>
    </FormScreen>
  );
}

function Permissions({ kind }) {
  const { t } = useTranslation('documents');
  const query = kind.useItem(useLocalSearchParams().id);
  const screen = { title: t('access.title'), back: '/documents' };
  return (
    <WhenLoaded query={query} {...screen}>
      {(item) => (item.can.manage ? <PermissionsForm kind={kind} item={item} /> : <Refused {...screen} />)}
    </WhenLoaded>
  );
}

export const FolderPermissionsScreen = () => <Permissions kind={KINDS.folder} />;
export const DocumentPermissionsScreen = () => <Permissions kind={KINDS.document} />;
