import {
  type DateOrder,
  decimalMarks,
  type ReadingImportQuery,
  type ReadingReport,
} from '@domain/api/imports';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { timeZoneOptions } from '../../../components/pickers';
import { Card } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import type { ImportFlow } from '../useImport';
import { AnswerBox } from './AnswerBox';
import { Question } from './Question';

interface Props {
  flow: ImportFlow<ReadingReport, ReadingImportQuery>;
  report: ReadingReport;
}

const offsets = range(-12, 15)
  .filter(Boolean)
  .map(hours => `UTC${hours > 0 ? '+' : ''}${hours}`);

export function ReadingQuestions({ flow: { answers, questions, answer }, report }: Props) {
  const { t } = useTranslation();
  const calendar = useTime('UTC');
  const { columns, dateChoices, unitMismatch: units, timeZone } = report;
  const suchAs = (example: string) => t('imports.suchAs', { example });

  return (
    <>
      {(columns.length > 1 || !report.column) && (
        <Question
          title={t('imports.valueColumn')}
          options={columns.map(({ heading, example }) => ({
            value: heading,
            label: heading,
            detail: suchAs(example),
          }))}
          value={answers.column}
          onChoose={column => answer({ column, convert: undefined })}
        />
      )}
      {dateChoices.length > 0 && (
        <Question
          title={t('imports.dateOrder')}
          options={dateChoices.map(({ order, date }) => ({
            value: order as DateOrder,
            label: t(`imports.${order as DateOrder}`),
            detail: suchAs(calendar.pattern(Date.parse(date), 'D MMMM YYYY')),
          }))}
          value={answers.dateOrder}
          onChoose={dateOrder => answer({ dateOrder })}
        />
      )}
      {!!(questions.decimalMark ?? answers.decimalMark) && (
        <Question
          title={t('imports.decimalMark')}
          options={decimalMarks.map(value => ({ value, label: t(`imports.${value}`) }))}
          value={answers.decimalMark}
          onChoose={decimalMark => answer({ decimalMark })}
        />
      )}
      {units && (
        <Question
          title={t('imports.unitQuestion')}
          warning={t('imports.unitMismatch', units)}
          options={[
            ...(units.canConvert ? [{ value: true, label: t('imports.convert', units) }] : []),
            { value: false, label: t('imports.keepNumbers') },
          ]}
          value={answers.convert}
          onChoose={convert => answer({ convert })}
        />
      )}
      {!!timeZone && (
        <Card>
          <AnswerBox
            label={t('imports.timeZone')}
            hint={t('imports.timeZoneHint')}
            options={[
              ...timeZoneOptions,
              ...offsets.map(value => ({ value, label: value, detail: t('imports.fixedOffset') })),
            ]}
            value={answers.timeZone ?? timeZone}
            onChoose={zone => answer({ timeZone: zone })}
          />
        </Card>
      )}
    </>
  );
}
