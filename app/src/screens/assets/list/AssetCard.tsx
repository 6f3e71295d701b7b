import type { AssetGlance } from '@domain/api/assets';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { assetIcon, ChevronRightIcon, Icon } from '../../../components/icons';
import { Card, IconTile, Row, Titles } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { colors, spacing } from '../../../theme';
import { joinFacts } from '../../../utils';
import { SensorGlanceRow } from './SensorGlanceRow';

interface Props {
  asset: AssetGlance;
}

export function AssetCard({ asset }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const place = joinFacts(asset.location, asset.tag);
  const orders = t('assets.openOrders', { count: asset.openOrderCount });

  return (
    <Card onPress={() => navigation.navigate('AssetDetail', { id: asset.id })}>
      <Row gap="md">
        <IconTile icon={assetIcon(asset.category, asset.name)} />
        <Titles
          title={asset.name}
          subtitle={place ? joinFacts(place, orders) : upperFirst(orders)}
        />
        <Icon icon={ChevronRightIcon} color="muted" size={18} />
      </Row>
      {asset.sensors.length > 0 && (
        <View style={styles.sensors}>
          {asset.sensors.map(sensor => (
            <SensorGlanceRow key={sensor.id} sensor={sensor} timeZone={asset.timeZone} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sensors: {
    paddingTop: spacing.xs,
    marginBottom: -spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
