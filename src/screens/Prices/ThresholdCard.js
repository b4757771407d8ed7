import { useTranslation } from 'react-i18next';
import { SectionCard, Stepper, SwitchRow } from '../../components';

/** One alert threshold, whose kind is 'low' or 'high'. A valueCt of null is off. */
export default function ThresholdCard({
  kind,
  icon,
  valueCt,
  defaultCt,
  minCt,
  maxCt,
  onChange,
}) {
  const { t } = useTranslation();
  const initialCt = Math.min(Math.max(defaultCt, minCt), maxCt);
  return (
    <SectionCard title={t(`prices.alerts.${kind}.title`)} icon={icon}>
      <SwitchRow
        label={t(`prices.alerts.${kind}.switch`)}
        caption={t(`prices.alerts.${kind}.caption`)}
        value={valueCt !== null}
        onChange={isOn => onChange(isOn ? initialCt : null)}
      />
      {valueCt !== null && (
        <Stepper
          label={t(`prices.alerts.${kind}.threshold`)}
          value={valueCt}
          min={minCt}
          max={maxCt}
          formatValue={priceCt => t('prices.perKwh', { priceCt })}
          onChange={onChange}
        />
      )}
    </SectionCard>
  );
}
