import { useTranslation } from 'react-i18next';
import { deleteAccount, fetchDeletionStatus } from '../../api/profile';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  ResourceView,
  Screen,
} from '../../components';
import { requestConfirmation } from '../../stores/confirmation';
import { useIsOnline } from '../../stores/connectivity';
import { assignQueueToCustomer } from '../../stores/queueItems';
import { endSession } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import ExportDataRow from './ExportDataRow';

function DeletionNotice({ blocker, forfeitedCreditEur }) {
  const { t } = useTranslation();
  if (blocker) {
    return (
      <Banner
        tone="warning"
        title={t('profile.deletion.notYet')}
        message={t(`errors.${blocker}`)}
      />
    );
  }
  return forfeitedCreditEur > 0 ? (
    <Banner
      tone="warning"
      message={t('profile.deletion.creditWarning', { forfeitedCreditEur })}
    />
  ) : (
    <Banner tone="success" message={t('profile.deletion.possible')} />
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const status = useResource('deletionStatus', fetchDeletionStatus);
  const isOnline = useIsOnline();

  const [sendDeletion, isDeleting] = useAsyncAction(async () => {
    await deleteAccount();
    // Unsent messages and photos are the customer's data too.
    assignQueueToCustomer(null);
    endSession();
    showToast(t('profile.deletion.deleted'));
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'account-remove-outline',
      title: t('profile.deletion.question'),
      message: t('profile.deletion.warning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      sendDeletion();
    }
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      onRefresh={status.refresh}
      footer={
        <Button
          variant="danger"
          label={t('profile.deletion.submit')}
          isBusy={isDeleting}
          isDisabled={!isOnline || status.data?.blocker !== null}
          onPress={confirmDeletion}
        />
      }
    >
      <ResourceView resource={status} skeletonHeights={[64]}>
        {deletionStatus => <DeletionNotice {...deletionStatus} />}
      </ResourceView>
      <ListGroup>
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('profile.deletion.removed')}
          caption={t('profile.deletion.removedCaption')}
        />
        <ListRow
          icon="archive-lock-outline"
          title={t('profile.deletion.retained')}
          caption={t('profile.deletion.retainedCaption')}
        />
      </ListGroup>
      <ExportDataRow />
    </Screen>
  );
}
