import { validatePostcode, validateYearlyKwh } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, Row, SectionCard } from '../../components';
import { spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import HouseholdPresets from './HouseholdPresets';

/** The postcode and the yearly usage. yearlyKwh is the usage as understood, or null. */
export default function HouseholdFields({ form, yearlyKwh }) {
  const { t } = useTranslation();
  const { parseDecimalInput } = useFormat();
  return (
    <SectionCard icon="home-outline" title={t('signUp.quote.homeCard')}>
      <Row align="flex-start" style={styles.fields}>
        <FormTextField
          form={form}
          name="postcode"
          validate={validatePostcode}
          label={t('signUp.quote.postcode')}
          icon="map-marker-outline"
          inputMode="numeric"
          autoComplete="postal-code"
          style={styles.field}
        />
        <FormTextField
          form={form}
          name="yearlyKwh"
          validate={text => validateYearlyKwh(parseDecimalInput(text))}
          label={t('signUp.quote.yearlyKwh')}
          hint={
            yearlyKwh === null
              ? t('signUp.quote.kwhHint')
              : t('signUp.kwhPerYear', { yearlyKwh })
          }
          unit={t('signUp.quote.kwhUnit')}
          inputMode="numeric"
          selectTextOnFocus
          onBlur={() => form.trigger('yearlyKwh')}
          style={styles.field}
        />
      </Row>
      <HouseholdPresets
        yearlyKwh={yearlyKwh}
        onChange={presetKwh =>
          form.setValue('yearlyKwh', String(presetKwh), {
            shouldValidate: true,
          })
        }
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', rowGap: spacing.md },
  field: { flexBasis: 136, flexGrow: 1, flexShrink: 1 },
});
