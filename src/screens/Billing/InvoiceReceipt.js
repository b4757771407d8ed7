import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Caption,
  Card,
  KeyValueRow,
  Row,
  SectionCard,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';

function InvoiceLine({ description, detail, amountEur }) {
  const { formatEur } = useFormat();
  return (
    <Row accessible align="flex-start">
      <View style={styles.description}>
        <AppText variant="label">{description}</AppText>
        <Caption>{detail}</Caption>
      </View>
      <AppText variant="label" isBold>
        {formatEur(amountEur)}
      </AppText>
    </Row>
  );
}

function InvoiceFacts({ invoice }) {
  const { t } = useTranslation();
  const { formatDate, formatEur, formatKwh } = useFormat();
  const { periodStart, periodEnd, energyKwh, totalEur, vatRatePct } = invoice;
  return (
    <Card>
      <KeyValueRow label={t('invoices.number')} value={invoice.number} />
      <KeyValueRow
        label={t('invoices.issuedOn')}
        value={formatDate(invoice.issuedOn)}
      />
      {totalEur !== 0 && (
        <KeyValueRow
          label={t(totalEur < 0 ? 'invoices.refundBy' : 'invoices.dueOn')}
          value={formatDate(invoice.dueOn)}
        />
      )}
      {periodStart !== periodEnd && (
        <KeyValueRow
          label={t('invoices.period')}
          value={t('invoices.periodDates', { periodStart, periodEnd })}
        />
      )}
      {energyKwh !== null && (
        <KeyValueRow
          label={t('invoices.consumption')}
          value={formatKwh(energyKwh, 0)}
        />
      )}
      <KeyValueRow
        label={t('invoices.vat', { vatRatePct })}
        value={formatEur(Math.abs(invoice.vatEur))}
      />
    </Card>
  );
}

/** An invoice's figures at a size that a phone can show without zooming. */
export default function InvoiceReceipt({ invoice }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const { lines, creditAppliedEur, totalEur, status, dueOn } = invoice;
  return (
    <>
      {status === 'open' && totalEur > 0 && (
        <Banner message={t('invoices.collectionNotice', { dueOn })} />
      )}
      {invoice.isEstimated && (
        <Banner tone="warning" message={t('invoices.estimateNotice')} />
      )}
      <SectionCard title={t('invoices.lines')} icon="receipt-text-outline">
        {lines.map((line, index) => (
          <InvoiceLine key={index} {...line} />
        ))}
        {creditAppliedEur > 0 && (
          <InvoiceLine
            description={t('billing.credit.title')}
            amountEur={-creditAppliedEur}
          />
        )}
        <KeyValueRow
          isTotal
          label={t(totalEur < 0 ? 'invoices.refundTotal' : 'invoices.total')}
          value={formatEur(Math.abs(totalEur))}
        />
      </SectionCard>
      <InvoiceFacts invoice={invoice} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
});
