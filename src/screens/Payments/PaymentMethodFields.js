import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  FieldError,
  ResourceView,
  SegmentedPills,
} from '../../components';
import { useConfig } from '../../stores/useConfig';
import AccountFields from './AccountFields';
import CardFields from './CardFields';

/**
 * The choice of direct debit or card, with its fields and the mandate text, for
 * a SectionCard. form starts from EMPTY_PAYMENT_VALUES; see paymentForm.js.
 */
export default function PaymentMethodFields({ form }) {
  const { t } = useTranslation();
  const config = useConfig();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'type',
  });

  // No mandate is given without its text, which names the supplier.
  if (!config.data) {
    return <ResourceView resource={config} skeletonHeights={[52, 52, 52]} />;
  }
  const { paymentTypes, supplier } = config.data;
  const isCard = field.value === 'card';

  return (
    <>
      {paymentTypes.length > 1 && (
        <SegmentedPills
          label={t('payments.method.title')}
          options={paymentTypes.map(type => ({
            value: type,
            label: t(`payments.fields.type.${type}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      {isCard ? <CardFields form={form} /> : <AccountFields form={form} />}
      <Caption>
        {isCard
          ? t('payments.fields.cardNote')
          : t('payments.fields.mandate', { supplier })}
      </Caption>
    </>
  );
}
