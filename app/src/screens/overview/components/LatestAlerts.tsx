import type { Alert } from '@domain/api/alerts';
import { useTranslation } from 'react-i18next';
import { RowsCard, SectionHeader, TextLink } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AlertRow } from './AlertRow';
import { QuietRow } from './QuietRow';

interface Props {
  alerts: Alert[];
}

export function LatestAlerts({ alerts }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={t('overview.alerts')}
        action={
          <TextLink label={t('overview.allAlerts')} onPress={() => navigation.navigate('Alerts')} />
        }
      />
      <RowsCard>
        {alerts.map(alert => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {alerts.length === 0 && (
          <QuietRow title={t('overview.noAlertsTitle')} message={t('overview.noAlertsMessage')} />
        )}
      </RowsCard>
    </>
  );
}
