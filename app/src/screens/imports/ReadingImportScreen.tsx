import type { ReadingImportQuery, ReadingReport } from '@domain/api/imports';
import { useTranslation } from 'react-i18next';
import { readingImport } from '../../api/imports';
import { useSensor } from '../../api/sensors';
import { Unloaded } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { joinFacts } from '../../utils';
import { ImportFrame } from './components/ImportFrame';
import { ReadingQuestions } from './components/ReadingQuestions';
import { ReadingSummary } from './components/ReadingSummary';
import { useImport } from './useImport';

export function ReadingImportScreen({ route }: ScreenProps<'ReadingImport'>) {
  const { t } = useTranslation();
  const { sensorId } = route.params;
  const query = useSensor(sensorId);
  const flow = useImport<ReadingReport, ReadingImportQuery>(
    readingImport,
    `/sensors/${sensorId}/readings/import`,
  );
  const { report, answers } = flow;
  const sensor = query.data;

  return sensor ? (
    <ImportFrame
      kind="readings"
      subtitle={joinFacts(sensor.name, sensor.assetName)}
      flow={flow}
      summary={report && <ReadingSummary report={report} sensor={sensor} />}
      hasNews={!!report?.accepted}
      isAsking={!!report?.unitMismatch && answers.convert === undefined}
    >
      {report && <ReadingQuestions flow={flow} report={report} />}
    </ImportFrame>
  ) : (
    <Unloaded title={t('imports.readings.title')} query={query} />
  );
}
