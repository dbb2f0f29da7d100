import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS } from '../../../../../domain/reports';
import { exportFile } from '../../../api/files';
import { useAction } from '../../../api/useAction';
import { Button, IconButton, Menu } from '../../../components/ui';
import { useIsWide } from '../../../theme';

const ICONS = { xlsx: 'file-excel-outline', csv: 'file-delimited-outline', pdf: 'file-pdf-box' };

export function ExportMenu({ query, scopeName }) {
  const { t, i18n } = useTranslation('reports');
  const Trigger = useIsWide() ? Button : IconButton;
  const { run, busy } = useAction((format) => {
    const fileName = `${t('export.fileName', { ...query, name: scopeName })}.${format}`;
    return exportFile('/reports/export', { ...query, format, language: i18n.language }, fileName);
  });
  const items = EXPORT_FORMATS.map((format) => ({
    label: t(`export.${format}`),
    icon: ICONS[format],
    onPress: () => run(format),
  }));
  const renderTrigger = (open) => (
    <Trigger
      label={t('export.title')}
      icon="tray-arrow-down"
      variant="text"
      tone="primary"
      busy={busy}
      disabled={!scopeName}
      onPress={open}
    />
  );
  return <Menu label={t('export.title')} items={items} renderTrigger={renderTrigger} />;
}
