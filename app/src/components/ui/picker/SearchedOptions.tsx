import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDebounced } from '../../../hooks/useDebounced';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Bone } from '../Bone';
import { ErrorState } from '../ErrorState';
import { SearchBar } from '../SearchBar';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import type { Option, OptionSearch } from './options';

interface Props<Choice extends Option> {
  source: OptionSearch<Choice>;
  /** Rows above the results while nothing is typed. */
  lead: ReactElement | null;
  renderOption: (option: Choice) => ReactElement | null;
}

export function SearchedOptions<Choice extends Option>({
  source,
  lead,
  renderOption,
}: Props<Choice>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const found = source.useSearch(query);

  function renderEmpty() {
    if (found.isLoading) {
      return (
        <Skeleton count={5}>
          <Bone height={sizes.target} radius={radii.control} />
        </Skeleton>
      );
    }
    if (found.error) {
      return <ErrorState error={found.error} onRetry={() => found.refresh?.()} />;
    }
    return (
      <Text color="secondary" align="center" style={styles.nothing}>
        {query ? t('kit.list.noMatchTitle') : (source.emptyMessage ?? t('kit.list.noOptions'))}
      </Text>
    );
  }

  return (
    <>
      <SearchBar variant="field" value={text} onChange={setText} placeholder={t('common.search')} />
      <BottomSheetFlatList
        data={found.items}
        keyExtractor={(option: Choice) => option.value}
        renderItem={({ item }: { item: Choice }) => renderOption(item)}
        ListHeaderComponent={query ? null : lead}
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={
          found.isLoadingMore ? <ActivityIndicator color={colors.brand} /> : null
        }
        onEndReached={() => found.loadMore?.()}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  nothing: { padding: spacing.xxl },
});
