import type { FileReport } from '@domain/api/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Divided, SectionHeader, Text } from '../../../components/ui';
import { MoreRows } from './MoreRows';

const ROWS_AT_FIRST = 5;
const ROWS_AT_A_TIME = 50;

export function RowErrors({ errors, errorCount }: FileReport) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROWS_AT_FIRST);

  return (
    <>
      <SectionHeader title={t('imports.mistakes')} count={errorCount} />
      <Card>
        <Divided>
          {errors.slice(0, limit).map(({ row, message }) => (
            <View accessible key={`${row} ${message}`}>
              <Text variant="meta" weight="heavy" color="danger">
                {t('imports.row', { row })}
              </Text>
              <Text>{message}</Text>
            </View>
          ))}
        </Divided>
      </Card>
      {limit < errors.length ? (
        <Button
          size="small"
          variant="glass"
          label={t('imports.showMore')}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      ) : (
        <MoreRows count={errorCount - errors.length} />
      )}
    </>
  );
}
