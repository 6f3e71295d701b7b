import type { Sensor } from '@domain/api/sensors';
import { MINUTE } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { PlusIcon, WorkflowIcon } from '../../../components/icons';
import { Card, MenuRow, RowsCard, SectionHeader, Text, TextLink } from '../../../components/ui';
import { useCan } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeLimit, formatDuration } from '../../../utils';

interface Props {
  sensor: Sensor;
}

export function SensorRules({ sensor }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useCan('manageRules');
  const addRule = () => navigation.navigate('RuleForm', { sensorId: sensor.id });

  return (
    <>
      <SectionHeader
        title={t('sensors.detail.rules')}
        action={
          canManage && <TextLink icon={PlusIcon} label={t('workflows.add')} onPress={addRule} />
        }
      />
      {sensor.thresholds.length === 0 ? (
        <Card>
          <Text color="secondary">{t('sensors.detail.noRules')}</Text>
        </Card>
      ) : (
        <RowsCard>
          {sensor.thresholds.map(({ ruleId: id, comparator, threshold, sustainMinutes }) => (
            <MenuRow
              key={id}
              icon={WorkflowIcon}
              label={describeLimit(comparator, threshold, sensor.unit)}
              value={
                sustainMinutes > 0
                  ? t('sensors.detail.sustained', {
                      duration: formatDuration(sustainMinutes * MINUTE),
                    })
                  : t('sensors.detail.atOnce')
              }
              opens={canManage}
              onPress={canManage ? () => navigation.navigate('RuleForm', { id }) : undefined}
            />
          ))}
        </RowsCard>
      )}
    </>
  );
}
