import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { fetchDataExportBase64 } from '../../api/profile';
import { ListRow } from '../../components';
import { colors } from '../../constants';
import { usePlatform } from '../../platform/PlatformContext';
import { getToday } from '../../stores/clock';
import { useAsyncAction } from '../../utils/useAsyncAction';

export default function ExportDataRow() {
  const { t } = useTranslation();
  const { shareFile } = usePlatform();
  const [exportData, isExporting] = useAsyncAction(async () =>
    shareFile({
      fileName: `arnika-${getToday()}.json`,
      mimeType: 'application/json',
      base64: await fetchDataExportBase64(),
    }),
  );

  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('profile.export.title')}
      caption={t('profile.export.caption')}
      aria-busy={isExporting}
      trailing={isExporting && <ActivityIndicator color={colors.navy} />}
      onPress={exportData}
    />
  );
}
