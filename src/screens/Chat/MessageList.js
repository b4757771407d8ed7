import { addHistoryPage } from '@arnika/domain';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fetchHistoryPage } from '../../api/chat';
import { TextButton } from '../../components';
import { colors, sizes, spacing } from '../../constants';
import { updateThread } from '../../stores/chat';
import { useIsOnline } from '../../stores/connectivity';
import { useAsyncAction } from '../../utils/useAsyncAction';
import ImageViewer from './ImageViewer';
import MessageRow from './MessageRow';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  // A new message scrolls into view unless the customer is reading further up.
  autoscrollToBottomThreshold: 0.3,
};

export default function MessageList({ rows, olderCursor }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const heightRef = useRef(0);
  const [viewedRow, setViewedRow] = useState(null);
  const newestQueueItem = rows.at(-1).queueItem;

  const [loadOlderPage, isLoadingOlder] = useAsyncAction(async () => {
    const page = await fetchHistoryPage(olderCursor);
    updateThread(thread => addHistoryPage(thread, page));
  });

  const renderRow = useCallback(
    ({ item }) => <MessageRow row={item} onPressImage={setViewedRow} />,
    [],
  );

  // Shows what the customer has just sent, or why it was refused.
  useEffect(() => {
    if (newestQueueItem) {
      listRef.current.scrollToEnd();
    }
  }, [newestQueueItem]);

  // When the keyboard or a banner shortens the list, its lower edge keeps its content.
  function handleLayout({ nativeEvent: { layout } }) {
    const heightDecrease = heightRef.current - layout.height;
    heightRef.current = layout.height;
    if (heightDecrease > 0) {
      const offset =
        listRef.current.getAbsoluteLastScrollOffset() + heightDecrease;
      listRef.current.scrollToOffset({ offset, animated: false });
    }
  }

  const olderPageControl = isLoadingOlder ? (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.navy}
      style={styles.spinner}
    />
  ) : (
    <TextButton label={t('chat.loadOlder')} onPress={loadOlderPage} />
  );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={row => row.key}
        renderItem={renderRow}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={olderCursor && isOnline ? loadOlderPage : undefined}
        onStartReachedThreshold={1}
        ListHeaderComponent={olderCursor && olderPageControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {viewedRow && (
        <ImageViewer row={viewedRow} onClose={() => setViewedRow(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  spinner: { height: sizes.touchTarget },
});
