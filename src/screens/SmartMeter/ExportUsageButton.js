import { useTranslation } from 'react-i18next';
import { fetchUsageCsvBase64 } from '../../api/smartMeter';
import { Button } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../stores/connectivity';
import { useHome } from '../../stores/useHome';
import { useAsyncAction } from '../../utils/useAsyncAction';

const DATE_LENGTH_BY_RANGE = { day: 10, month: 7, year: 4 };

/** Shares a smart meter's quarter hours of the period around date as a CSV file. */
export default function ExportUsageButton({ range, date }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const isOnline = useIsOnline();
  const isSmartMeter = useHome().data?.contract?.meterType === 'smart';

  const [exportUsage, isBusy] = useAsyncAction(async () => {
    const period = date.slice(0, DATE_LENGTH_BY_RANGE[range]);
    await platform.shareFile({
      fileName: t('live.export.fileName', { period }),
      mimeType: 'text/csv',
      base64: await fetchUsageCsvBase64(range, date),
    });
  });

  if (!isSmartMeter) {
    return null;
  }
  return (
    <Button
      variant="outlined"
      icon="export-variant"
      label={t(`live.export.${range}`)}
      isBusy={isBusy}
      isDisabled={!isOnline}
      onPress={exportUsage}
    />
  );
}
