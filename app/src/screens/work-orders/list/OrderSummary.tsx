import type { WorkOrderPage } from '@domain/api/work-orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArrowDownUpIcon, Icon } from '../../../components/icons';
import { Counts, PickerSheet, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../theme';
import { formatNumber } from '../../../utils';

const SORTS = ['due', 'newest'] as const;
export type OrderSort = (typeof SORTS)[number];

interface Props {
  page: Omit<WorkOrderPage, 'items'> | undefined;
  sort: OrderSort;
  onSort: (sort: OrderSort) => void;
}

/** How many orders the list holds, and the control for their order. */
export function OrderSummary({ page, sort, onSort }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const toOption = (value: OrderSort) => ({ value, label: t(`workOrders.list.sort.${value}`) });
  const chosen = toOption(sort);
  const { total, isTotalCapped, overdue = 0 } = page ?? {};

  return (
    <>
      <Counts
        phrases={[
          total !== undefined &&
            t('workOrders.list.count', {
              count: total,
              total: formatNumber(total) + (isTotalCapped ? '+' : ''),
            }),
          overdue > 0 && { alarm: t('workOrders.list.overdue', { count: overdue }) },
        ]}
      />
      <Touchable
        aria-label={t('kit.list.chip', { name: t('workOrders.list.sortBy'), value: chosen.label })}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Icon icon={ArrowDownUpIcon} color="brand" size={14} />
        <Text variant="meta" color="brand">
          {chosen.label}
        </Text>
      </Touchable>
      <PickerSheet
        visible={open}
        title={t('workOrders.list.sortBy')}
        options={SORTS.map(toOption)}
        chosen={[chosen]}
        onChoose={([option = chosen]) => onSort(option.value)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A full-size target on a line that is only as tall as its text.
  sort: {
    minHeight: sizes.target,
    marginVertical: -spacing.md - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
