import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import DeviceBenefits from './DeviceBenefits';

/** Explains why contract, which may be null, doesn't allow devices. */
export default function DevicesUnavailable({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunning = contract !== null && contract.status !== 'ended';
  const name = isRunning ? 'needsSmartMeter' : 'needsContract';
  return (
    <>
      <EmptyState
        icon="meter-electric-outline"
        title={t(`devices.${name}.title`)}
        message={t(`devices.${name}.message`)}
        action={{
          label: t(`devices.${name}.action`),
          onPress: () => navigation.navigate(isRunning ? 'Chat' : 'SignUp'),
        }}
      />
      <DeviceBenefits />
    </>
  );
}
