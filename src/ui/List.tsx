import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemCountContext, ListCell } from './ListCell';
import { Row } from './Stacks';
import { spacing } from './theme';
import { ToolButton } from './ToolButton';

// FlashList otherwise holds the scroll position on the first row, hiding an item added above it.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

/** An item that a button below the list scrolls down to. */
export interface ScrollTarget {
  index: number;
  buttonLabel: string;
  /** Called once the button is no longer needed: the item is in or above the viewport, or the user scrolls. */
  onReached: () => void;
}

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row must derive everything from its item. */
  renderItem: (item: Item) => ReactNode;
  /** Rows are recycled only among items of the same type. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  gap?: keyof typeof spacing;
  scrollTarget?: ScrollTarget;
}

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  header,
  footer,
  emptyState,
  gap = 'md',
  scrollTarget,
}: ListProps<Item>): ReactNode {
  // FlashList measures at each render, and gets zero sizes while its screen has `display: none`.
  // A render on focus measures the rows again before they are drawn.
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffsetRef = useRef(0);
  const itemCountRef = useRef(items.length);
  useLayoutEffect(() => {
    itemCountRef.current = items.length;
  }, [items.length]);

  // Those zero sizes also scroll the list to its top. It has its full height again a frame later.
  useEffect(() => {
    const offset = scrollOffsetRef.current;
    if (!isFocused || offset <= 0) return undefined;
    const frameId = requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({ offset, animated: false }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isFocused]);

  function reportReachedTarget(): void {
    if (!scrollTarget || !isFocused || !listRef.current) return;
    const { endIndex } = listRef.current.computeVisibleIndices();
    if (scrollTarget.index <= endIndex) scrollTarget.onReached();
  }

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        ref={listRef}
        data={items}
        onScroll={({ nativeEvent }) => {
          if (isFocused) scrollOffsetRef.current = nativeEvent.contentOffset.y;
          reportReachedTarget();
        }}
        onScrollBeginDrag={scrollTarget?.onReached}
        onCommitLayoutEffect={reportReachedTarget}
        extraData={isFocused}
        keyExtractor={getKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: spacing[gap] }}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={header ? <View style={styles.headerOrFooter}>{header}</View> : null}
        ListFooterComponent={
          footer ? (
            <View style={[styles.headerOrFooter, items.length === 0 && styles.afterEmptyState]}>
              {footer}
            </View>
          ) : null
        }
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {scrollTarget && (
        <Row style={styles.targetButtonRow}>
          <ToolButton
            label={scrollTarget.buttonLabel}
            onPress={() =>
              void listRef.current?.scrollToIndex({ index: scrollTarget.index, viewPosition: 0.5 })
            }
          />
        </Row>
      )}
    </ItemCountContext>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  targetButtonRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  afterEmptyState: { paddingTop: spacing.lg },
  headerOrFooter: { gap: spacing.md, paddingBottom: spacing.lg },
});
