import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConnectionPill, Row, Text } from '../../../components/ui';
import { useMember } from '../../../hooks/useSession';
import { useNow } from '../../../hooks/useTime';

function partOfDay(hour: number) {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting() {
  const { t } = useTranslation();
  const [name = ''] = useMember().displayName.split(' ');
  // The one time that follows the phone's clock: it is morning wherever the reader is.
  const hour = new Date(useNow()).getHours();
  return (
    <Row>
      <Text role="heading" variant="greeting" style={styles.greeting}>
        {t(`overview.greeting.${partOfDay(hour)}`, { name })}
      </Text>
      <ConnectionPill />
    </Row>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
});
