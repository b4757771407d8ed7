import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchHome } from '../../api/home';
import { EmptyState, Screen } from '../../components';
import { resetToHome } from '../../navigation/navigationRef';
import { invalidateResources } from '../../stores/resourceCache';
import { recordContractExists, useIsLoggedIn } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import OrderSuccess from './OrderSuccess';
import SignUpSteps from './SignUpSteps';

/** A referral link opens this screen with the param `referralCode`. */
export default function SignUpScreen({ route }) {
  const { t } = useTranslation();
  const { data: home } = useResource(
    useIsLoggedIn() ? 'home' : null,
    fetchHome,
  );
  const [placedOrder, setPlacedOrder] = useState(null);

  function showSuccess(order) {
    setPlacedOrder(order);
    recordContractExists();
    invalidateResources();
  }

  if (placedOrder) {
    return <OrderSuccess {...placedOrder} />;
  }
  if (home?.contract && home.contract.status !== 'ended') {
    return (
      <Screen title={t('auth.signUp')}>
        <EmptyState
          icon="check"
          tone="success"
          title={t('signUp.existing.title')}
          message={t('signUp.existing.message', {
            address: home.contract.address,
          })}
          action={{ label: t('signUp.goHome'), onPress: resetToHome }}
        />
      </Screen>
    );
  }
  return (
    <SignUpSteps
      referralCode={route.params?.referralCode}
      onOrdered={showSuccess}
    />
  );
}
