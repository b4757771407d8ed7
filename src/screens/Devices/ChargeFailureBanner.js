import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';

export default function ChargeFailureBanner({ car, action }) {
  const { t } = useTranslation();
  const { failureReason, targetPct, readyTime } = car.plan;
  const values = { name: car.name, targetPct, readyTime };
  return (
    <Banner
      tone="error"
      title={t(`devices.failure.${failureReason}.title`, values)}
      message={t(`devices.failure.${failureReason}.message`, values)}
      action={action}
    />
  );
}
