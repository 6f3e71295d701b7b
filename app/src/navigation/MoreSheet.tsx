import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Divided, MenuRow, Sheet, Text } from '../components/ui';
import type { Destination } from './destinations';
import { moreGroups } from './routes';

interface Props {
  visible: boolean;
  destinations: Destination[];
  onOpen: (name: string) => void;
  onClose: () => void;
}

interface RowProps {
  destination: Destination;
  onPress: () => void;
}

function MoreRow({ destination: { label, icon, useUnreadCount = () => 0 }, onPress }: RowProps) {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <MenuRow
      label={t(label)}
      icon={icon}
      trailing={<Badge count={count} />}
      opens
      onPress={onPress}
    />
  );
}

export function MoreSheet({ visible, destinations, onOpen, onClose }: Props) {
  const { t } = useTranslation();
  const groups = moreGroups
    .map(group => ({ group, rows: destinations.filter(({ place }) => place === group) }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <Sheet visible={visible} title={t('navigation.more')} onClose={onClose}>
      {groups.map(({ group, rows }) => (
        <View key={group}>
          <Text role="heading" variant="overline" color="secondary">
            {t(`navigation.groups.${group}`)}
          </Text>
          <Divided>
            {rows.map(row => (
              <MoreRow key={row.name} destination={row} onPress={() => onOpen(row.name)} />
            ))}
          </Divided>
        </View>
      ))}
    </Sheet>
  );
}
