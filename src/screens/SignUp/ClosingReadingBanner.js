import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useHome } from '../../stores/useHome';

/** Readings go to the newest contract, so a returning customer should close the old one first. */
export default function ClosingReadingBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: home } = useHome();
  if (!home?.readingRequest) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="counter"
      message={t('signUp.quote.closingReading')}
      action={{
        label: t('signUp.quote.addReading'),
        onPress: () => navigation.navigate('AddReading'),
      }}
    />
  );
}
