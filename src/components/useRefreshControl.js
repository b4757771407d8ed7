import { RefreshControl } from 'react-native';
import { colors } from '../constants';
import { useAsyncAction } from '../utils/useAsyncAction';

/** A scroll view's refreshControl, spinning until onRefresh() settles. */
export function useRefreshControl(onRefresh, tintColor = colors.navy) {
  const [refresh, isRefreshing] = useAsyncAction(() => onRefresh());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[colors.navy]}
        tintColor={tintColor}
      />
    )
  );
}
