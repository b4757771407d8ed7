import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { openQuote } from './openQuote';

export default function QuoteRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="lightning-bolt"
      tone="success"
      title={t('signUp.getQuote.title')}
      caption={t('signUp.getQuote.caption')}
      onPress={() => openQuote(navigation)}
    />
  );
}
