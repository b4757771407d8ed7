import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/errorMessages';
import { useAsyncAction } from '../utils/useAsyncAction';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import StaleNotice from './StaleNotice';

/**
 * Renders children(data) for a useResource result, below a StaleNotice. Without
 * data it renders a Skeleton, or the error with a retry button. A screen that
 * has its StaleNotice further up passes isNoticeHidden.
 */
export default function ResourceView({
  resource,
  skeletonHeights,
  isNoticeHidden = false,
  children,
}) {
  const { t } = useTranslation();
  const [retry, isRetrying] = useAsyncAction(resource.refresh);
  const { data, error } = resource;

  if (data !== undefined) {
    return (
      <>
        {!isNoticeHidden && <StaleNotice resource={resource} />}
        {children(data)}
      </>
    );
  }
  if (!error) {
    return <Skeleton heights={skeletonHeights} />;
  }
  return (
    <EmptyState
      icon={error.isNetworkError ? 'wifi-off' : 'cloud-alert-outline'}
      title={t(error.isNetworkError ? 'common.offline' : 'common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), isBusy: isRetrying, onPress: retry }}
    />
  );
}
