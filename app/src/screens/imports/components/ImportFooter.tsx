import type { FileReport } from '@domain/api/imports';
import { useTranslation } from 'react-i18next';
import { FileUpIcon } from '../../../components/icons';
import { Button, FooterBar, Footnote } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ImportFlow } from '../useImport';

interface Props<Report extends FileReport, Answers extends object> {
  flow: ImportFlow<Report, Answers>;
  hasNews: boolean;
  needsAnswer: boolean;
  needsFixing: boolean;
}

/** The next step of an import, and what stands in its way. */
export function ImportFooter<Report extends FileReport, Answers extends object>({
  flow,
  hasNews,
  needsAnswer,
  needsFixing,
}: Props<Report, Answers>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { file, report, failure, isDone, isChecking, isSaving } = flow;

  function renderButton() {
    if (isDone) {
      return <Button grow={1} label={t('common.done')} onPress={() => navigation.goBack()} />;
    }
    if (!file || needsFixing) {
      return (
        <Button grow={1} icon={FileUpIcon} label={t('imports.choose')} onPress={flow.choose} />
      );
    }
    return (
      <Button
        grow={1}
        label={t('imports.commit')}
        loading={isSaving}
        disabled={isChecking || needsAnswer || !!failure || !hasNews}
        onPress={flow.commit}
      />
    );
  }

  const note =
    (needsAnswer && t('imports.needsAnswer')) ||
    (needsFixing && t('imports.needsFixing')) ||
    (!!report && !hasNews && t('imports.nothingNew'));

  return (
    <FooterBar note={note && <Footnote aria-live="polite">{note}</Footnote>}>
      {renderButton()}
    </FooterBar>
  );
}
