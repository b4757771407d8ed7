import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants';
import { translateError } from '../i18n/errorMessages';
import Banner from './Banner';
import ResourceView from './ResourceView';
import Skeleton from './Skeleton';
import StaleNotice from './StaleNotice';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const ROW_HEIGHT = 68;

function Separator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ resource }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {resource.isLoadingMore && <Skeleton heights={[ROW_HEIGHT]} />}
      {resource.loadMoreError && (
        <Banner
          tone="error"
          message={translateError(resource.loadMoreError)}
          action={{ label: t('common.retry'), onPress: resource.loadMore }}
        />
      )}
    </View>
  );
}

/**
 * A FlashList over a usePagedResource result, for <Screen isScrollable={false}>,
 * with ResourceView's states, pull-to-refresh and paging. header and empty are
 * elements; items replaces resource.data.items. Other props go to FlashList.
 */
export default function ResourceList({
  resource,
  items = resource.data?.items ?? [],
  header,
  empty,
  onRefresh = resource.refresh,
  ...listProps
}) {
  const paddingBottom = useBottomInset() + spacing.xs;
  const refreshControl = useRefreshControl(onRefresh);
  const hasData = resource.data !== undefined;
  const canLoadMore =
    Boolean(resource.data?.nextCursor) && !resource.loadMoreError;

  return (
    <FlashList
      testID="screen-body"
      data={items}
      keyExtractor={item => String(item.id)}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      // Otherwise a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      // FlashList calls this again for every new items array, so on the last
      // page loadMore's state change would re-render without end.
      onEndReached={canLoadMore ? resource.loadMore : undefined}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <>
          <StaleNotice resource={resource} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={hasData ? empty : null}
      ListFooterComponent={
        hasData ? (
          <NextPageStatus resource={resource} />
        ) : (
          <ResourceView
            resource={resource}
            skeletonHeights={Array(5).fill(ROW_HEIGHT)}
          />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { marginBottom: spacing.md, rowGap: spacing.md },
  separator: { height: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
