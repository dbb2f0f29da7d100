import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits';
import { useDocument } from '../../../api/documents';
import { Screen, SearchBox } from '../../../components/ui';
import { useExactParams } from '../../../navigation/useExactParams';
import { downloadOf, useOpenDownload } from '../downloads';
import { PreviewPane } from './PreviewPane';

export function PreviewScreen() {
  const { t } = useTranslation('documents');
  const { id, q = '', page } = useExactParams();
  const document = useDocument(id).data;
  const open = useOpenDownload();
  const find = (words) => router.setParams({ q: words || undefined, page: undefined });
  const actions = [
    document?.version > 0 && {
      label: t('download'),
      icon: 'download-outline',
      busy: open.busy,
      onPress: () => open.run(downloadOf(document)),
    },
    { label: t('details'), icon: 'information-outline', href: `/documents/${id}` },
  ];

  return (
    <Screen
      title={document?.title ?? t('preview.title')}
      back={`/documents/${id}`}
      scroll={false}
      actions={actions}
      toolbar={<SearchBox label={t('preview.find')} value={q} maxLength={LIMITS.query} onSearch={find} />}
    >
      <PreviewPane id={id} q={q} page={page} />
    </Screen>
  );
}
