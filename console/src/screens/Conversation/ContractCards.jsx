import { formatCt, formatDate, formatKwh } from '@arnika/domain';
import { mdiCounter, mdiFileDocumentOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import DetailCard from './DetailCard.jsx';

const STATUS_TONES = {
  pending_switch: 'info',
  active: 'success',
  cancelled: 'warning',
  ended: 'error',
};

export default function ContractCards({
  details: { contract, nextDeposit, lastReading },
}) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  if (!contract) {
    return (
      <DetailCard icon={mdiFileDocumentOutline} title={t('customer.contract')}>
        {t('customer.noContract')}
      </DetailCard>
    );
  }

  const { status, tariff, workPriceCt, priceCapCt, endDate } = contract;
  const { street, postcode, city } = contract;
  const statusPill = (
    <span className={`pill tone-${STATUS_TONES[status]}`}>
      {t('customer.status', { context: status })}
    </span>
  );
  return (
    <>
      <DetailCard
        icon={mdiFileDocumentOutline}
        title={t('customer.contract')}
        rows={[
          [t('customer.contractNumber'), contract.contractNumber],
          [t('customer.status'), statusPill],
          [t('customer.address'), `${street}\n${postcode} ${city}`],
          [t('customer.startDate'), formatDate(contract.startDate, language)],
          [t('customer.endDate'), endDate && formatDate(endDate, language)],
          [
            t('customer.tariff'),
            t('customer.tariff', { context: tariff, workPriceCt }),
          ],
          [
            t('customer.priceCap'),
            priceCapCt && formatCt(priceCapCt, language),
          ],
          [
            t('customer.deposit'),
            nextDeposit
              ? t('customer.depositValue', nextDeposit)
              : t('customer.noDeposit'),
          ],
        ]}
      />
      <DetailCard
        icon={mdiCounter}
        title={t('customer.meter', { context: contract.meterType })}
        rows={[
          [t('customer.meterNumber'), contract.meterNumber],
          [
            t('customer.lastReading'),
            lastReading
              ? formatKwh(lastReading.valueKwh, language)
              : t('customer.noReading'),
          ],
          [
            t('customer.readAt'),
            lastReading && formatDate(lastReading.readAt, language),
          ],
        ]}
      />
    </>
  );
}
