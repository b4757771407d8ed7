import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Caption,
  Row,
  SectionCard,
  StatusPill,
} from '../../components';
import { colors, spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import ChargePlanChart from './ChargePlanChart';
import { getDisplayedEnd } from './deviceDisplay';
import { describeCo2, describePrice } from './hourDisplay';

function SlotRow({ slot }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row accessible isSpread gap={spacing.sm}>
      <AppText variant="label" isBold style={styles.cell}>
        {t('devices.plan.timeRange', {
          start: slot.start,
          end: getDisplayedEnd(slot),
        })}
      </AppText>
      <AppText variant="label" style={styles.cell}>
        {describePrice(t, format, slot)}
      </AppText>
      <AppText variant="label" color={colors.textSecondary} style={styles.cell}>
        {describeCo2(t, slot)}
      </AppText>
    </Row>
  );
}

function PlanTotal({ plan: { costEur, savingEur, chargedKwh } }) {
  const { t } = useTranslation();
  const totalName = chargedKwh > 0 ? 'remainingTotal' : 'total';
  return (
    <Row accessible isSpread style={styles.total}>
      {costEur === null ? (
        <Caption>{t('devices.plan.totalUnknown')}</Caption>
      ) : (
        <AppText variant="label" isBold>
          {t(`devices.plan.${totalName}`, { costEur })}
        </AppText>
      )}
      {savingEur > 0 && (
        <StatusPill
          tone="success"
          label={t('devices.plan.saving', { savingEur })}
        />
      )}
    </Row>
  );
}

export default function ChargePlanCard({ plan }) {
  const { t } = useTranslation();
  if (plan.slotDetails.length === 0) {
    return null;
  }
  return (
    <SectionCard icon="ev-station" title={t('devices.plan.title')}>
      <ChargePlanChart plan={plan} />
      <View style={styles.slots}>
        {plan.slotDetails.map(slot => (
          <SlotRow key={slot.end} slot={slot} />
        ))}
      </View>
      <PlanTotal plan={plan} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  slots: { gap: spacing.sm },
  cell: { fontVariant: ['tabular-nums'] },
  total: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
});
