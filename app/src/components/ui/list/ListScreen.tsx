import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { PlusIcon, SearchXIcon } from '../../icons';
import { AddButton } from '../AddButton';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { OfflineBanner } from '../OfflineBanner';
import { PageHeader } from '../PageHeader';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { SearchBar } from '../SearchBar';
import { Skeleton } from '../Skeleton';
import { useBottomInset } from '../useBottomInset';
import { FilterChips } from './FilterChips';
import { ListBody, type ListBodyProps } from './ListBody';
import type { Filter, ListControls } from './useListControls';

interface Props<Item, Key extends string> extends ListBodyProps<Item> {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Replaces the title row, as selecting several rows does. */
  header?: ReactNode;
  /** Sits under the title: segments, or chips of the screen's own. */
  toolbar?: ReactNode;
  controls?: ListControls<Key>;
  searchPlaceholder?: string;
  filters?: readonly Filter<Key>[];
  /** The count line: `Counts`, and perhaps a control on its right. Its room is kept while loading. */
  summary?: ReactNode;
  /** Names a sort or segment of the screen's own, so that choosing another starts from the top. */
  view?: string;
  /** The bones of one row. */
  bones?: ReactNode;
  empty: EmptyStateProps;
  add?: { label: string; onPress: () => void } | false;
  footer?: ReactNode;
}

/** The frame of every list: a fixed head over rows that page, refresh and explain their absence. */
export function ListScreen<Item, Key extends string = never>({
  title,
  subtitle,
  onBack,
  actions,
  header,
  toolbar,
  controls,
  searchPlaceholder,
  filters,
  summary,
  view,
  bones,
  empty,
  add,
  footer,
  ...body
}: Props<Item, Key>) {
  const { t } = useTranslation();
  const { list } = body;
  const bottomInset = useBottomInset();
  const bottomSpace =
    (footer ? 0 : bottomInset) + (add ? sizes.addButton + spacing.xxl : spacing.sm);
  // A list with nothing in it yet offers to add in words, in place of the floating button.
  const addsInPlace = !(
    list.items.length > 0 ||
    list.error ||
    controls?.isNarrowed ||
    empty.action
  );

  function renderPlaceholder() {
    if (list.error) {
      return <ErrorState error={list.error} onRetry={list.refresh} />;
    }
    if (list.isLoading) {
      return <Skeleton count={5}>{bones}</Skeleton>;
    }
    if (controls?.isNarrowed) {
      return (
        <EmptyState
          icon={SearchXIcon}
          title={t('kit.list.noMatchTitle')}
          message={t(filters ? 'kit.list.noMatchMessage' : 'kit.list.noSearchMatchMessage')}
          action={{
            label: t(filters ? 'kit.list.showAll' : 'kit.list.showEverything'),
            onPress: controls.clear,
          }}
        />
      );
    }
    return (
      <EmptyState
        {...empty}
        action={add && addsInPlace ? { ...add, icon: PlusIcon } : empty.action}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.head}>
        {header || (
          <PageHeader title={title} subtitle={subtitle} onBack={onBack} actions={actions} />
        )}
        {!!(toolbar || searchPlaceholder) && <View style={styles.gap} />}
        <OfflineBanner savedAt={list.savedAt} />
        {toolbar && <View style={styles.inset}>{toolbar}</View>}
        {controls && !!searchPlaceholder && (
          <View style={styles.inset}>
            <SearchBar
              value={controls.text}
              onChange={controls.setText}
              placeholder={searchPlaceholder}
            />
          </View>
        )}
        {controls && filters && (
          <View style={styles.spaced}>
            <FilterChips filters={filters} controls={controls} />
          </View>
        )}
        {(list.isLoading ? summary !== undefined : !!summary) && (
          <Row spread style={styles.summary}>
            {summary}
          </Row>
        )}
      </View>
      {/* A new search or filter starts again from the top. */}
      <ListBody
        key={JSON.stringify([
          view,
          controls?.q,
          filters?.map(filter => controls?.values(filter.key)),
        ])}
        {...body}
        placeholder={renderPlaceholder()}
        bottomSpace={bottomSpace}
      />
      {add && !addsInPlace && <AddButton {...add} />}
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.xxs, paddingBottom: spacing.xs + 1, zIndex: 1 },
  gap: { height: spacing.xs },
  inset: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  spaced: { marginBottom: spacing.sm },
  summary: { minHeight: 18, marginHorizontal: spacing.lg },
});
