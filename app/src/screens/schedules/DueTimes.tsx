import type { DueTimes as Times } from '@domain/api/schedules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Text } from '../../components/ui';
import { useTime } from '../../hooks/useTime';
import { colors, radii, spacing } from '../../theme';

interface Props {
  times: Times;
}

const MOST_SHOWN = 6;
const NARROWEST_TILE = 96;

export function DueTimes({ times: { upcoming, timeZone } }: Props) {
  const time = useTime(timeZone);
  const minWidth = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <Row wrap align="stretch">
      {upcoming.slice(0, MOST_SHOWN).map((at, position) => (
        <View
          key={at}
          accessible
          style={[styles.tile, { minWidth }, position === 0 && styles.next]}
        >
          <Text variant="label" color={position === 0 ? 'brand' : 'ink'}>
            {time.day(at)}
          </Text>
          <Text variant="caption" color="secondary">
            {`${time.pattern(at, 'ddd')} ${time.time(at)}`}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: spacing.xxs,
    padding: spacing.sm + 2,
    borderRadius: radii.control,
    backgroundColor: colors.quiet,
  },
  next: { backgroundColor: colors.selection },
});
