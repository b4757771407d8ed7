import { validateOrderConsent } from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Caption,
  Checkbox,
  Figure,
  FormTextField,
  HeroCard,
  Row,
  SectionCard,
  TextButton,
} from '../../components';
import { spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useConfig } from '../../stores/useConfig';
import { useFormSubmit } from '../../utils/useFormSubmit';
import OrderOverview from './OrderOverview';
import PriceRows from './PriceRows';
import StepScreen from './StepScreen';
import { useFieldAtEnd } from './useFieldAtEnd';

const LINKED_PAGE_NAMES = ['terms', 'withdrawal', 'privacy'];

function ConsentCheckbox({ label, ...fieldOptions }) {
  const field = useFieldAtEnd({
    ...fieldOptions,
    validate: validateOrderConsent,
  });
  return <Checkbox label={label} {...field} />;
}

function ReferralField({ form }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <FormTextField
        form={form}
        name="referralCode"
        label={t('signUp.summary.referralCode')}
        icon="gift-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {errors.referralCode && (
        <TextButton
          icon="close"
          label={t('signUp.summary.removeCode')}
          onPress={() =>
            form.setValue('referralCode', '', { shouldValidate: true })
          }
        />
      )}
    </>
  );
}

export default function SummaryStep({ form, order, quote, onEdit, onOrder }) {
  const { t } = useTranslation();
  const { formatWholeEur } = useFormat();
  const navigation = useNavigation();
  const { data: config } = useConfig();
  const scrollRef = useRef(null);
  const [submitForm, isOrdering] = useFormSubmit(form, onOrder);

  return (
    <StepScreen
      step="summary"
      scrollRef={scrollRef}
      onBack={() => onEdit('payment')}
      topContent={
        <HeroCard
          tag={t(`signUp.options.${order.tariff}.title`)}
          tagIcon="lightning-bolt"
        >
          <Figure
            isOnDark
            value={formatWholeEur(quote.depositEur)}
            unit={t('signUp.monthlyDeposit')}
          />
          <PriceRows prices={quote} />
        </HeroCard>
      }
      // BGB §312j prescribes this label.
      footer={
        <Button
          label={t('signUp.summary.order')}
          isBusy={isOrdering}
          onPress={submitForm}
        />
      }
    >
      {order.tariff === 'dynamic' && <Banner message={t('signUp.priceRisk')} />}
      <OrderOverview order={order} onEdit={onEdit} />
      <ReferralField form={form} />
      <SectionCard icon="draw-pen" title={t('signUp.summary.consentCard')}>
        <ConsentCheckbox
          form={form}
          scrollRef={scrollRef}
          name="isSwitchAuthorized"
          label={t('signUp.summary.switchConsent', order)}
        />
        <ConsentCheckbox
          form={form}
          scrollRef={scrollRef}
          name="isPaymentAuthorized"
          label={t(
            `signUp.summary.paymentConsent.${order.paymentMethod.type}`,
            config?.supplier,
          )}
        />
        <Caption>{t('signUp.summary.legalNote')}</Caption>
      </SectionCard>
      <Row gap={spacing.lg} style={styles.links}>
        {LINKED_PAGE_NAMES.map(name => (
          <TextButton
            key={name}
            label={t(`profile.legal.pages.${name}`)}
            onPress={() => navigation.navigate('Legal', { name })}
          />
        ))}
      </Row>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center' },
});
