import { METER_TYPES, TARIFFS, validateTariff } from '@arnika/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FieldError, OptionCard, SectionCard } from '../../components';
import { useFieldAtEnd } from './useFieldAtEnd';

const OPTION_ICONS = {
  standard: 'counter',
  smart: 'access-point',
  fixed: 'lock-outline',
  dynamic: 'chart-bell-curve',
};

export default function TariffFields({ form, scrollRef }) {
  const { t } = useTranslation();
  const meterType = useController({
    control: form.control,
    name: 'meterType',
  }).field;
  const tariff = useFieldAtEnd({
    form,
    scrollRef,
    name: 'tariff',
    validate: (value, values) => validateTariff(value, values.meterType),
  });

  async function selectOption(field, option) {
    field.onChange(option);
    await form.trigger('tariff');
    // The price risk, or the need for a smart meter, appears below the option.
    if (option === 'dynamic') {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }

  function renderOptions(field, options) {
    return options.map(option => (
      <OptionCard
        key={option}
        icon={OPTION_ICONS[option]}
        title={t(`signUp.options.${option}.title`)}
        caption={t(`signUp.options.${option}.caption`)}
        isSelected={field.value === option}
        onPress={() => selectOption(field, option)}
      />
    ));
  }

  return (
    <>
      <SectionCard
        icon="meter-electric-outline"
        title={t('signUp.quote.meterCard')}
      >
        {renderOptions(meterType, METER_TYPES)}
      </SectionCard>
      <SectionCard icon="tag-outline" title={t('signUp.quote.tariffCard')}>
        {renderOptions(tariff, TARIFFS)}
        <FieldError message={tariff.error} />
        {tariff.value === 'dynamic' && !tariff.error && (
          <Banner message={t('signUp.priceRisk')} />
        )}
      </SectionCard>
    </>
  );
}
