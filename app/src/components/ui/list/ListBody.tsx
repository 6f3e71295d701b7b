import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Paged } from '../../../api/results';
import { colors, radii, shadows, spacing } from '../../../theme';
import { ArrowUpIcon } from '../../icons';
import { Button } from '../Button';
import { usePullToRefresh } from '../usePullToRefresh';

export interface ListBodyProps<Item> {
  /** A list hook's result. To group or hide rows, spread it and replace `items`. */
  list: Omit<Paged<Item>, 'data'>;
  renderItem: (item: Item) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** Tells rows of different shapes apart, such as headings and cards. */
  typeOf?: (item: Item) => string;
  gap?: keyof typeof spacing;
}

interface Props<Item> extends ListBodyProps<Item> {
  placeholder: ReactElement;
  bottomSpace: number;
}

const FAR_FROM_TOP = 600;
// New rows arrive at the top, and should be seen there rather than pushed out of view.
const SHOW_NEW_ROWS = { disabled: true };

export function ListBody<Item>({
  list,
  renderItem,
  keyOf,
  typeOf,
  gap = 'md',
  placeholder,
  bottomSpace,
}: Props<Item>) {
  const { t } = useTranslation();
  const ref = useRef<FlashListRef<Item>>(null);
  const [isFar, setFar] = useState(false);
  const pull = usePullToRefresh(list.refresh);

  // FlashList reports its end anew for each new array, so a page that fails would be asked for
  // without pause. It is asked for once, and again when the user scrolls.
  const askedAtLength = useRef<number>(null);
  function askForMore() {
    if (list.hasMore && askedAtLength.current !== list.items.length) {
      askedAtLength.current = list.items.length;
      list.loadMore();
    }
  }

  return (
    <View style={styles.body}>
      <FlashList
        ref={ref}
        data={list.items}
        renderItem={({ item }) => (
          <View style={[styles.gutters, { paddingBottom: spacing[gap] }]}>{renderItem(item)}</View>
        )}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListEmptyComponent={<View style={styles.gutters}>{placeholder}</View>}
        ListFooterComponent={
          list.isLoadingMore ? (
            <ActivityIndicator aria-label={t('kit.loading')} color={colors.brand} />
          ) : null
        }
        {...pull}
        onEndReached={askForMore}
        onEndReachedThreshold={1}
        onScroll={event => {
          askedAtLength.current = null;
          setFar(event.nativeEvent.contentOffset.y > FAR_FROM_TOP);
        }}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: bottomSpace }}
      />
      {isFar && (
        <Button
          size="small"
          variant="glass"
          icon={ArrowUpIcon}
          label={t('kit.list.toTop')}
          onPress={() => ref.current?.scrollToTop({ animated: true })}
          style={styles.toTop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  gutters: { paddingHorizontal: spacing.lg },
  toTop: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
});
