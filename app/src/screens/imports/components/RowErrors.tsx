import type { FileReport } from '@domain/api/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, RowsCard, SectionHeader, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { MoreRows } from './MoreRows';

const ROWS_AT_FIRST = 5;
const ROWS_AT_A_TIME = 50;

export function RowErrors({ errors, errorCount }: FileReport) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROWS_AT_FIRST);

  return (
    <>
      <SectionHeader title={t('imports.mistakes')} count={errorCount} />
      <RowsCard>
        {errors.slice(0, limit).map(({ row, message }) => (
          <View accessible key={`${row} ${message}`} style={styles.row}>
            <Text variant="meta" weight="heavy" color="danger">
              {t('imports.row', { row })}
            </Text>
            <Text>{message}</Text>
          </View>
        ))}
      </RowsCard>
      {limit < errors.length ? (
        <Button
          size="small"
          variant="glass"
          label={t('common.showMore')}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      ) : (
        <MoreRows count={errorCount - errors.length} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
