import type { RecordImportQuery, RecordReport } from '@domain/api/imports';
import { assetHeadings, sensorHeadings } from '@domain/tables/headings';
import { useTranslation } from 'react-i18next';
import { recordImport } from '../../api/imports';
import { MapPinIcon } from '../../components/icons';
import { siteOptions } from '../../components/pickers';
import { Card, Notice, Pill, Row, Text, Titles } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { AnswerBox } from './components/AnswerBox';
import { ColumnList } from './components/ColumnList';
import { ImportFrame } from './components/ImportFrame';
import { RowExamples } from './components/RowExamples';
import { Tally } from './components/Tally';
import { useImport } from './useImport';

const MOST_SITES_NAMED = 8;

type FieldName = keyof typeof assetHeadings | keyof typeof sensorHeadings;

export function RecordImportScreen({ route }: ScreenProps<'RecordImport'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const flow = useImport<RecordReport, RecordImportQuery>(recordImport, `/imports/${kind}`);
  const { report, answers, questions, answer, failure } = flow;
  const names = Object.keys(kind === 'assets' ? assetHeadings : sensorHeadings) as FieldName[];
  const fields = names.map(value => ({ value, label: t(`imports.fields.${value}`) }));

  return (
    <ImportFrame
      kind={kind}
      flow={flow}
      guide={
        <Card>
          <Row>
            <Titles title={t('imports.knownColumns')} subtitle={t('imports.knownColumnsHint')} />
          </Row>
          <Row wrap>
            {fields.map(({ label }) => (
              <Pill key={label} size="large" tone="selected" label={label} />
            ))}
          </Row>
          <Text variant="caption" color="secondary">
            {t(`imports.${kind}.required`)}
          </Text>
        </Card>
      }
      summary={report && <Summary {...report} />}
      hasNews={!!report && report.created + report.updated > 0}
    >
      {!!(questions.siteId ?? answers.siteId) && (
        <Card>
          <AnswerBox
            label={t('imports.site')}
            hint={t('imports.siteHint')}
            error={questions.siteId}
            options={siteOptions}
            value={answers.siteId}
            onChoose={siteId => answer({ siteId })}
          />
        </Card>
      )}
      {report && !failure && <RowExamples report={report} outcome="updated" />}
      {report && (
        <ColumnList
          columns={report.columns}
          fields={fields}
          question={questions.columns}
          onMatch={columns => answer({ columns })}
        />
      )}
      {report &&
        !failure &&
        (['archived', 'created'] as const).map(outcome => (
          <RowExamples key={outcome} report={report} outcome={outcome} />
        ))}
    </ImportFrame>
  );
}

function Summary({ created, updated, unchanged, newSites }: RecordReport) {
  const { t } = useTranslation();
  const count = newSites.length;
  const names =
    newSites.slice(0, MOST_SITES_NAMED).join(', ') + (count > MOST_SITES_NAMED ? '…' : '');

  return (
    <Card>
      <Tally
        counts={[
          [t('imports.created'), created],
          [t('imports.updated'), updated],
          [t('imports.unchanged'), unchanged],
        ]}
      />
      {count > 0 && (
        <Notice tone="brand" icon={MapPinIcon} message={t('imports.newSites', { count, names })} />
      )}
    </Card>
  );
}
