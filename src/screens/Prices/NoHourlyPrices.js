import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

/** Stands in for a price screen without a running dynamic contract. */
export default function NoHourlyPrices({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        title={t('prices.notDynamic.title')}
        message={t('prices.notDynamic.message')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
