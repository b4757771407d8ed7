import { getTermination } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { terminateContract } from '../../api/contracts';
import { Button, EmptyState, ResourceView, Screen } from '../../components';
import { useToday } from '../../stores/clock';
import { requestConfirmation } from '../../stores/confirmation';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources, setResource } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import { useAsyncAction } from '../../utils/useAsyncAction';
import TerminationSummary from './TerminationSummary';

function TerminateButton({ contract, reason, termination }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const [sendTermination, isSending] = useAsyncAction(async () => {
    const terminatedContract = await terminateContract(contract.id, reason);
    setResource('home', home => ({ ...home, contract: terminatedContract }));
    invalidateResources();
  });

  async function confirmTermination() {
    const isConfirmed = await requestConfirmation({
      icon: 'file-cancel-outline',
      title: t(`profile.${reason}.question`),
      message: t(
        `profile.termination.effect.${termination.status}`,
        termination,
      ),
      confirmLabel: t(`profile.${reason}.submit`),
      cancelLabel: t('profile.termination.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      sendTermination();
    }
  }

  return (
    <Button
      variant="danger"
      label={t(`profile.${reason}.submit`)}
      isBusy={isSending}
      isDisabled={!isOnline}
      onPress={confirmTermination}
    />
  );
}

/** The param `reason` is 'cancellation' or 'withdrawal'. */
export default function TerminateContractScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reason } = route.params;
  const today = useToday();
  const home = useHome();
  const { contract, customer } = home.data ?? {};
  const title = t(`profile.${reason}.title`);

  if (contract?.terminationReason === reason) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="check"
          tone="success"
          title={t(`profile.${reason}.received`)}
          message={t(`profile.termination.receipt.${contract.status}`, {
            ...contract,
            email: customer.email,
          })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const termination = contract && getTermination(contract, reason, today);
  return (
    <Screen
      title={title}
      onRefresh={home.refresh}
      footer={
        contract && (
          <TerminateButton
            contract={contract}
            reason={reason}
            termination={termination}
          />
        )
      }
    >
      <ResourceView resource={home}>
        {() => (
          <TerminationSummary
            customer={customer}
            contract={contract}
            termination={termination}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
