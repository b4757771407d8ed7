import { REFERRAL_SUPPLY_DAY_COUNT, REWARD_AMOUNTS_EUR } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, SectionCard } from '../../components';

const STEP_ICONS = {
  share: 'numeric-1-circle',
  signUp: 'numeric-2-circle',
  reward: 'numeric-3-circle',
};

const TEXT_VALUES = {
  dayCount: REFERRAL_SUPPLY_DAY_COUNT,
  rewardsEur: REWARD_AMOUNTS_EUR,
};

export default function ReferralSteps() {
  const { t } = useTranslation();
  return (
    <SectionCard icon="information-outline" title={t('referrals.steps.title')}>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <Row key={step}>
          <Icon name={icon} size={28} />
          <AppText variant="label" style={styles.text}>
            {t(`referrals.steps.${step}`, TEXT_VALUES)}
          </AppText>
        </Row>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
