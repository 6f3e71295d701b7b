import type { Report } from '@domain/api/reports';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReport } from '../../api/reports';
import { ChartBones } from '../../components/charts';
import { ChartColumnIcon } from '../../components/icons';
import { siteOptions, teamOptions } from '../../components/pickers';
import {
  EmptyState,
  ErrorState,
  FilterChips,
  OfflineBanner,
  PageHeader,
  Screen,
  ScrollBody,
  Skeleton,
  useListControls,
} from '../../components/ui';
import { spacing } from '../../theme';
import { FlowCard } from './components/FlowCard';
import { MembersCard } from './components/MembersCard';
import { PeriodChip } from './components/PeriodChip';
import { AssetsCard, BacklogCard, RulesCard } from './components/RankingCards';
import { RateCards } from './components/RateCards';
import { TimesCard } from './components/TimesCard';
import { usePeriod } from './usePeriod';

const CARDS = [FlowCard, BacklogCard, RateCards, TimesCard, MembersCard, AssetsCard, RulesCard];

const isBlank = ({ opened, completed, backlog, compliance }: Report) =>
  compliance.rate === null && [opened, completed, ...backlog].every(({ count }) => count === 0);

export function ReportsScreen() {
  const { t } = useTranslation();
  const period = usePeriod();
  const [isChoosing, setIsChoosing] = useState(false);
  const controls = useListControls<'siteId' | 'teamId'>();
  const { data, error, savedAt, refresh } = useReport({
    ...period.range,
    siteId: controls.values('siteId'),
    teamId: controls.values('teamId'),
  });
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  function renderReport() {
    if (error) {
      return <ErrorState error={error} onRetry={refresh} />;
    }
    if (!data) {
      return (
        <Skeleton count={2}>
          <ChartBones />
        </Skeleton>
      );
    }
    if (isBlank(data)) {
      return (
        <EmptyState
          icon={ChartColumnIcon}
          title={t('reports.emptyTitle')}
          message={t(controls.isNarrowed ? 'reports.noMatchMessage' : 'reports.emptyMessage')}
          action={
            controls.isNarrowed
              ? { label: t('reports.clearFilters'), onPress: controls.clear }
              : { label: t('reports.otherPeriod'), onPress: () => setIsChoosing(true) }
          }
        />
      );
    }
    return CARDS.map((Figures, position) => <Figures key={position} report={data} />);
  }

  return (
    <Screen>
      <PageHeader title={t('reports.title')} />
      <OfflineBanner savedAt={savedAt} />
      <View style={styles.filters}>
        <FilterChips
          controls={controls}
          filters={[
            { key: 'siteId', label: t('reports.site'), options: siteOptions },
            { key: 'teamId', label: t('reports.team'), options: teamOptions },
          ]}
        >
          <PeriodChip {...period} open={isChoosing} setOpen={setIsChoosing} />
        </FilterChips>
      </View>
      <ScrollBody onRefresh={refresh}>{renderReport()}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: spacing.sm, zIndex: 1 },
});
