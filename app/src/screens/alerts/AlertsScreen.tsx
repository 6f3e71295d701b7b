import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../api/alerts';
import { CircleCheckIcon, RadioIcon } from '../../components/icons';
import { CardBones, Counts, ListScreen, Segments } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatNumber } from '../../utils';
import { AlertCard } from './components/AlertCard';

const VIEWS = ['active', 'all'] as const;

export function AlertsScreen({ route }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>(route.params?.active ? 'active' : 'all');
  const active = view === 'active';
  const alerts = useAlerts({ active: active || undefined });
  const { total: count, isTotalCapped } = alerts.data ?? {};
  const counted =
    !!count &&
    (isTotalCapped
      ? t('alerts.cappedCount', { total: formatNumber(count) })
      : t(active ? 'alerts.activeCount' : 'alerts.count', { count }));

  return (
    <ListScreen
      title={t('alerts.title')}
      onBack={navigation.goBack}
      toolbar={
        <Segments
          label={t('alerts.show')}
          options={VIEWS.map(value => ({ value, label: t(`alerts.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      summary={<Counts phrases={[counted]} />}
      view={view}
      list={alerts}
      keyOf={alert => alert.id}
      renderItem={alert => <AlertCard alert={alert} />}
      bones={<CardBones height={166} />}
      empty={
        active
          ? {
              icon: CircleCheckIcon,
              tone: 'success',
              title: t('alerts.emptyActiveTitle'),
              message: t('alerts.emptyActiveMessage'),
            }
          : { icon: RadioIcon, title: t('alerts.emptyTitle'), message: t('alerts.emptyMessage') }
      }
    />
  );
}
