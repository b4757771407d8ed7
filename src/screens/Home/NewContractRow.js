import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';

export default function NewContractRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="leaf"
      tone="success"
      title={t('home.newContract.title')}
      caption={t('home.newContract.caption')}
      onPress={() => navigation.navigate('SignUp')}
    />
  );
}
