import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Paged } from '../../../api/results';
import { colors, radii, shadows, spacing } from '../../../theme';
import { ArrowUpIcon } from '../../icons';
import { Button } from '../Button';
import { usePullToRefresh } from '../usePullToRefresh';
import { ListRow } from './ListRow';

export interface ListBodyProps<Item> {
  /** A list hook's result. To group or hide rows, spread it and replace `items`. */
  list: Omit<Paged<Item>, 'data'>;
  renderItem: (item: Item) => ReactElement | null;
  /** For a row of the list's own, this must be its id. */
  keyOf: (item: Item) => string;
  /** Tells rows of different shapes apart, such as headings and cards. */
  typeOf?: (item: Item) => string;
  gap?: keyof typeof spacing;
}

interface Props<Item> extends ListBodyProps<Item> {
  placeholder: ReactElement;
  bottomSpace: number;
}

const FAR_FROM_TOP = 240;
const AT_ONCE = { minimumViewTime: 0 };

/**
 * FlashList holds the first row in view still while others come and go above it. At the very top
 * that is this sliver, so rows that arrive there are seen rather than added out of sight.
 */
const TOP = Symbol('top');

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
  const ref = useRef<FlashListRef<Item | typeof TOP>>(null);
  const rows = useMemo<(Item | typeof TOP)[]>(
    () => (list.items.length > 0 ? [TOP, ...list.items] : []),
    [list.items],
  );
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
        data={rows}
        renderItem={({ item }) =>
          item === TOP ? (
            <View style={styles.top} />
          ) : (
            <ListRow gap={gap}>{renderItem(item)}</ListRow>
          )
        }
        keyExtractor={item => (item === TOP ? '' : keyOf(item))}
        getItemType={item => (item === TOP ? 'top' : typeOf?.(item))}
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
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
        viewabilityConfig={AT_ONCE}
        onViewableItemsChanged={({ viewableItems }) =>
          list.onView(viewableItems.map(row => row.key))
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomSpace }}
      />
      {isFar && (
        <Button
          size="small"
          variant="glass"
          icon={ArrowUpIcon}
          label={t('kit.list.toTop')}
          // A glide would stop wherever rows changed on the way.
          onPress={() => ref.current?.scrollToTop({ animated: false })}
          style={styles.toTop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  top: { height: spacing.xs },
  placeholder: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  toTop: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
});
