import type { DayRange } from '@domain/api/day-range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, Icon } from '../../../components/icons';
import { formatRange } from '../../../components/period';
import { Row, Text, Titles, Touchable } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { type ColorName, colors, sizes, spacing } from '../../../theme';
import { formatNumber, joinFacts } from '../../../utils';

export interface OrdersRowProps {
  label: string;
  detail?: string;
  /** Heads the list, when the label would not do alone. */
  title?: string;
  orders: { count: number; query?: string };
  /** The days that were counted, unless the figure is as of now. */
  period?: DayRange;
  /** Shown in place of the count. */
  value?: string;
  /** Ties the row to a part of the chart above it. */
  color?: ColorName;
  children?: ReactNode;
}

const CHEVRON = 16;

/** A figure, which opens the orders behind it if there are any. */
export function OrdersRow({
  label,
  detail,
  title = label,
  orders: { count, query },
  period,
  value = formatNumber(count),
  color,
  children,
}: OrdersRowProps) {
  const { navigate } = useAppNavigation();
  const time = useTime();
  const open = () =>
    navigate('FilteredOrders', {
      title,
      subtitle: period && formatRange(period, time),
      within: query,
    });
  const opens = count > 0 && query !== undefined;
  const frame = { 'aria-label': joinFacts(title, value, detail), style: styles.row };
  const content = (
    <>
      <Row>
        {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
        <Titles variant="body" title={label} subtitle={detail} />
        <Text variant="value">{value}</Text>
        <View style={styles.chevron}>
          {opens && <Icon icon={ChevronRightIcon} color="muted" size={CHEVRON} />}
        </View>
      </Row>
      {children}
    </>
  );

  return opens ? (
    <Touchable {...frame} onPress={open}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...frame}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  chevron: { width: CHEVRON },
});
