import type { FileReport, RecordKind } from '@domain/api/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../api/ApiError';
import { describeError } from '../../../api/describeError';
import { CircleCheckIcon, FileUpIcon } from '../../../components/icons';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../../components/ui';
import type { ImportFlow } from '../useImport';
import { AnswerBox } from './AnswerBox';
import { FileCard } from './FileCard';
import { ImportFooter } from './ImportFooter';
import { RowErrors } from './RowErrors';

interface Props<Report extends FileReport, Answers extends object> {
  kind: RecordKind | 'readings';
  subtitle?: string;
  flow: ImportFlow<Report, Answers>;
  /** Shown until a file is chosen. */
  guide?: ReactNode;
  /** What the import will do, and afterwards what it did. */
  summary: ReactNode;
  hasNews: boolean;
  /** A question of the screen's own is still open. */
  isAsking?: boolean;
  children: ReactNode;
}

export function ImportFrame<Report extends FileReport, Answers extends { sheet?: string }>({
  kind,
  subtitle,
  flow,
  guide,
  summary,
  hasNews,
  isAsking,
  children,
}: Props<Report, Answers>) {
  const { t } = useTranslation();
  const { file, report, sheets = [], failure, isDone, isChecking, isSaving } = flow;
  const needsAnswer = isAsking || Object.keys(flow.questions).length > 0;
  const needsFixing = !needsAnswer && isRefusal(failure, 413, 422);

  function renderBody() {
    if (!file) {
      return (
        <>
          <EmptyState
            icon={FileUpIcon}
            title={t(`imports.${kind}.introTitle`)}
            message={t(`imports.${kind}.intro`)}
          />
          {guide}
        </>
      );
    }
    if (isDone) {
      return (
        <>
          <EmptyState
            icon={CircleCheckIcon}
            tone="success"
            title={t('imports.doneTitle')}
            message={file.name}
          />
          {summary}
        </>
      );
    }
    return (
      <>
        <FileCard
          file={file}
          activity={(isSaving && t('imports.saving')) || (isChecking && t('imports.checking'))}
          sentShare={flow.sentShare}
          onChange={flow.choose}
        >
          {!report && needsFixing && <Notice message={describeError(failure)} />}
          {sheets.length > 1 && (
            <AnswerBox
              label={t('imports.sheet')}
              hint={t('imports.sheetHint')}
              options={sheets.map(sheet => ({ value: sheet, label: sheet }))}
              value={flow.answers.sheet ?? report?.sheet}
              onChoose={flow.openSheet}
            />
          )}
        </FileCard>
        {!report && isChecking && <Skeleton count={2} />}
        {!report && !isChecking && failure && !needsFixing && (
          <ErrorState error={failure} onRetry={() => flow.answer({})} />
        )}
        {!failure && !isAsking && summary}
        {report && report.errorCount > 0 && <RowErrors {...report} />}
        {children}
      </>
    );
  }

  return (
    <Screen>
      <DetailHeader leave="close" title={t(`imports.${kind}.title`)} subtitle={subtitle} />
      <ScrollBody>{renderBody()}</ScrollBody>
      <ImportFooter
        flow={flow}
        hasNews={hasNews}
        needsAnswer={needsAnswer}
        needsFixing={needsFixing}
      />
    </Screen>
  );
}
