import { useTranslation } from 'react-i18next';
import { useSensors } from '../../api/sensors';
import {
  ChevronRightIcon,
  CircleCheckIcon,
  Icon,
  metricIcon,
  PlusIcon,
} from '../../components/icons';
import { nothingArchived } from '../../components/records';
import {
  Card,
  Counts,
  IconTile,
  ListScreen,
  Row,
  Titles,
  useListControls,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinFacts } from '../../utils';

export function SensorListScreen({ route }: ScreenProps<'SensorList'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { which } = route.params;
  const controls = useListControls();
  const list = useSensors({ q: controls.q, [which]: true });
  const needsRules = which === 'uncovered';

  const open = (id: string) =>
    needsRules
      ? navigation.navigate('RuleForm', { sensorId: id })
      : navigation.navigate('SensorDetail', { id });

  return (
    <ListScreen
      title={t(`sensors.${which}`)}
      onBack={navigation.goBack}
      controls={controls}
      searchPlaceholder={t('sensors.search')}
      summary={
        needsRules
          ? list.items.length > 0 && <Counts phrases={[t('sensors.uncoveredAdvice')]} />
          : undefined
      }
      list={list}
      keyOf={sensor => sensor.id}
      renderItem={sensor => (
        <Card onPress={() => open(sensor.id)}>
          <Row gap="md">
            <IconTile icon={metricIcon(sensor.metric)} />
            <Titles title={sensor.name} subtitle={joinFacts(sensor.assetName, sensor.siteName)} />
            <Icon
              icon={needsRules ? PlusIcon : ChevronRightIcon}
              color={needsRules ? 'brand' : 'muted'}
            />
          </Row>
        </Card>
      )}
      empty={
        needsRules
          ? {
              icon: CircleCheckIcon,
              tone: 'success',
              title: t('sensors.allCoveredTitle'),
              message: t('sensors.allCoveredMessage'),
            }
          : nothingArchived()
      }
    />
  );
}
