import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { openQuote } from './openQuote';

/** A tab's content for an account that never had a contract. */
export default function NoContractState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lightning-bolt-outline"
      title={t('signUp.noContract.title')}
      message={t('signUp.noContract.message')}
      action={{
        label: t('signUp.getQuote.title'),
        onPress: () => openQuote(navigation),
      }}
    />
  );
}
