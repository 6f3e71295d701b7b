import type { RecordReport } from '@domain/api/imports';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeLine } from '../../../components/records';
import { Card, Divider, Row, SectionHeader, Text, Titles } from '../../../components/ui';
import { MoreRows } from './MoreRows';

interface Props {
  report: RecordReport;
  outcome: 'created' | 'updated' | 'archived';
}

export function RowExamples({ report, outcome }: Props) {
  const { t } = useTranslation();
  const examples = report.examples.filter(example => example.outcome === outcome);

  return (
    examples.length > 0 && (
      <>
        <SectionHeader title={t(`imports.${outcome}`)} count={report[outcome]} />
        <Card>
          {examples.map(({ row, name, place, changes }, position) => (
            <Fragment key={row}>
              {position > 0 && <Divider />}
              <Row accessible>
                <Titles variant="value" title={name} subtitle={place} />
                <Text variant="caption" color="secondary">
                  {t('imports.row', { row })}
                </Text>
              </Row>
              {changes.map(change => (
                <ChangeLine key={change.field} change={change} />
              ))}
            </Fragment>
          ))}
        </Card>
        <MoreRows count={report[outcome] - examples.length} />
      </>
    )
  );
}
