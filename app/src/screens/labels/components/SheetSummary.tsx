import { type LabelStock, labelsPerSheet, labelStocks } from '@domain/api/labels';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme';

interface Props {
  stock: LabelStock;
  count: number;
  /** How many labels of the first sheet have already been used. */
  used: number;
}

const POINTS_PER_MM = 0.45;

/** A drawing of the first sheet, beside how much will be printed. */
export function SheetSummary({ stock, count, used }: Props) {
  const { t } = useTranslation();
  const { columns, rows, width, height } = labelStocks[stock];
  const size = { width: width * POINTS_PER_MM, height: height * POINTS_PER_MM };
  const isPrinted = (position: number) => position >= used && position < used + count;
  const sheets = Math.ceil((used + count) / labelsPerSheet(stock));

  return (
    <Card>
      <Row gap="lg">
        <View aria-hidden style={styles.sheet}>
          {range(rows).map(row => (
            <View key={row} style={styles.row}>
              {range(row * columns, (row + 1) * columns).map(position => (
                <View
                  key={position}
                  style={[styles.label, size, isPrinted(position) && styles.printed]}
                />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.words}>
          <Text variant="greeting">{t('labels.count', { count })}</Text>
          {count > 0 && <Text variant="label">{t('labels.sheets', { count: sheets })}</Text>}
          <Text variant="meta" color="secondary">
            {t(count > 0 ? 'labels.advice' : 'labels.none')}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: {
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: spacing.xs,
    borderColor: colors.handle,
    backgroundColor: colors.white,
  },
  row: { flexDirection: 'row' },
  label: {
    borderWidth: 1,
    borderRadius: spacing.xs,
    borderColor: colors.white,
    backgroundColor: colors.bone,
  },
  printed: { backgroundColor: colors.brand },
  words: { flex: 1, gap: spacing.xs },
});
