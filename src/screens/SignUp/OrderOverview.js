import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '../../components';
import { colors } from '../../constants';
import { useCustomer } from '../../stores/session';
import { getMethodCaption, METHOD_ICONS } from '../Payments/paymentDisplay';

/** What the customer has entered. Pressing a row passes its step to onEdit. */
export default function OrderOverview({ order, onEdit }) {
  const { t } = useTranslation();
  const customer = useCustomer();
  const { type, iban, cardNumber, accountHolder } = order.paymentMethod;
  const last4 = (iban ?? cardNumber).replace(/\W/g, '').slice(-4);
  const getEditProps = step => ({
    accessibilityHint: t('signUp.summary.edit'),
    trailing: <Icon name="pencil-outline" color={colors.textSecondary} />,
    onPress: () => onEdit(step),
  });

  return (
    <ListGroup>
      <ListRow
        icon="lightning-bolt-outline"
        title={t('signUp.kwhPerYear', order)}
        caption={t(`signUp.options.${order.meterType}.title`)}
        {...getEditProps('quote')}
      />
      <ListRow
        icon="home-outline"
        title={order.name}
        caption={t('signUp.summary.address', order)}
        {...getEditProps('details')}
      />
      <ListRow
        icon="swap-horizontal"
        title={t('signUp.summary.start', order)}
        caption={t('signUp.summary.switch', order)}
        {...getEditProps('details')}
      />
      <ListRow
        icon={METHOD_ICONS[type]}
        title={getMethodCaption(t, type, last4)}
        caption={accountHolder}
        {...getEditProps('payment')}
      />
      <ListRow
        icon="email-check-outline"
        tone="success"
        title={customer.email}
        caption={t('signUp.summary.email')}
      />
    </ListGroup>
  );
}
