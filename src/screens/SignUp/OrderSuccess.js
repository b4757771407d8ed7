import { getNextDebitDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  ListGroup,
  ListRow,
  Screen,
} from '../../components';
import { colors, radii, spacing } from '../../constants';
import { resetToHome } from '../../navigation/navigationRef';
import { useToday } from '../../stores/clock';
import { useCustomer } from '../../stores/session';
import { useAndroidBack } from '../../utils/useAndroidBack';
import SwitchProgressCard from './SwitchProgressCard';

function Welcome() {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <View style={styles.ring}>
        <View style={styles.ring}>
          <View style={styles.seal}>
            <Icon name="check-bold" size={36} />
          </View>
        </View>
      </View>
      <AppText
        accessibilityRole="header"
        variant="headline"
        align="center"
        color={colors.textOnDark}
      >
        {t('signUp.success.title')}
      </AppText>
      <AppText align="center" color={colors.textSecondaryOnDark}>
        {t('signUp.success.message')}
      </AppText>
    </View>
  );
}

export default function OrderSuccess({ contract, depositEur }) {
  const { t } = useTranslation();
  const customer = useCustomer();
  const debitDate = getNextDebitDate(contract, useToday());
  useAndroidBack(true, resetToHome);

  return (
    <Screen
      titleBar={null}
      topContent={<Welcome />}
      footer={<Button label={t('signUp.goHome')} onPress={resetToHome} />}
    >
      <SwitchProgressCard contract={contract} />
      <ListGroup>
        <ListRow
          icon="calendar-sync-outline"
          title={t('signUp.success.deposit', { depositEur })}
          caption={t('signUp.success.firstDebit', { debitDate })}
        />
        <ListRow
          icon="email-fast-outline"
          title={t('signUp.success.confirmation')}
          caption={customer?.email}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  ring: {
    backgroundColor: colors.goldOverlay,
    borderRadius: radii.round,
    padding: spacing.md,
  },
  seal: {
    alignItems: 'center',
    backgroundColor: colors.gold,
    borderRadius: radii.round,
    height: 68,
    justifyContent: 'center',
    width: 68,
  },
});
