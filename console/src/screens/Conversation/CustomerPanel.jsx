import { formatEur } from '@arnika/domain';
import { mdiAccountOutline, mdiReceiptTextOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import ContractCards from './ContractCards.jsx';
import DetailCard from './DetailCard.jsx';
import './customerPanel.css';

function OverdueInvoicesCard({ invoices }) {
  const { t, i18n } = useTranslation();
  return (
    <DetailCard
      icon={mdiReceiptTextOutline}
      title={t('customer.overdueInvoices')}
    >
      {invoices.length === 0 && t('customer.noOverdueInvoices')}
      {invoices.map(({ number, dueOn, totalEur }) => (
        <div key={number} className="detail-row">
          <div>
            <b>{number}</b>
            <p className="caption">{t('customer.dueOn', { dueOn })}</p>
          </div>
          <span className="pill tone-error">
            {formatEur(totalEur, i18n.language)}
          </span>
        </div>
      ))}
    </DetailCard>
  );
}

export default function CustomerPanel({ conversation, details, isOpen }) {
  const { t } = useTranslation();
  const { name, email, language } = conversation;
  return (
    <section
      className="customer-panel"
      aria-label={t('customer.label')}
      tabIndex={0}
      data-is-open={isOpen}
    >
      <DetailCard
        icon={mdiAccountOutline}
        title={t('customer.title')}
        rows={[
          [t('customer.name'), name],
          [t('customer.email'), email],
          [
            t('customer.language'),
            t('customer.language', { context: language }),
          ],
        ]}
      />
      {details && (
        <>
          <OverdueInvoicesCard invoices={details.overdueInvoices} />
          <ContractCards details={details} />
        </>
      )}
    </section>
  );
}
