import type { FileReport } from '@domain/api/imports';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiError, expectApiError } from '../../api/ApiError';
import type { ImportEndpoint } from '../../api/imports';
import { showFailure } from '../../components/ui';
import { useUnlessBusy } from '../../hooks/useUnlessBusy';
import { chooseFile, type ChosenFile } from './chooseFile';

interface State<Report, Answers> {
  file?: ChosenFile;
  answers: Partial<Answers>;
  report?: Report;
  /** Outlasts the report, since a sheet that can't be read has none. */
  sheets?: string[];
  /** With a report, it is about the file's rows or asks something. Without one, nothing was read. */
  failure?: ApiError;
  isDone?: boolean;
}

/** A file's way from the picker, through a preview after each answer, to its import. */
export function useImport<Report extends FileReport, Answers extends { sheet?: string }>(
  { usePreview, useCommit, report: schema }: ImportEndpoint<Report>,
  path: string,
) {
  const { t } = useTranslation();
  const [preview, { isSaving: isChecking }] = usePreview();
  const [save, { isSaving }] = useCommit();
  const [state, setState] = useState<State<Report, Answers>>({ answers: {} });
  const [sentShare, setSentShare] = useState(0);
  const unlessBusy = useUnlessBusy();
  const latestCheck = useRef(0);
  const withdrawRetry = useRef<() => void>(undefined);

  function requestFor({ content }: ChosenFile, query: Partial<Answers>) {
    withdrawRetry.current?.();
    setSentShare(0);
    return { path, query, upload: { content, onProgress: setSentShare } };
  }

  function understand(error: unknown) {
    const failure = expectApiError(error);
    return { failure, report: schema.safeParse(failure.body).data };
  }

  async function check(next: State<Report, Answers>) {
    const { file, answers } = next;
    if (file) {
      const turn = ++latestCheck.current;
      setState(next);
      const outcome = await preview(requestFor(file, answers)).then(
        report => ({ report }),
        understand,
      );
      if (turn === latestCheck.current) {
        setState({ file, answers, sheets: outcome.report?.sheets ?? next.sheets, ...outcome });
      }
    }
  }

  async function choose() {
    const file = await chooseFile();
    if (file) {
      await check({ file, answers: {} });
    }
  }

  async function commit() {
    const { file, answers } = state;
    try {
      setState({ ...state, report: file && (await save(requestFor(file, answers))), isDone: true });
    } catch (error) {
      const refusal = understand(error);
      if (refusal.report) {
        setState({ ...state, ...refusal });
      } else {
        withdrawRetry.current = showFailure(error, commit, t('imports.notImported'));
      }
    }
  }

  return {
    ...state,
    /** The server's open questions, by the answer that each wants. */
    questions: state.failure?.code === 'needs_answer' ? state.failure.fields : {},
    isChecking,
    isSaving,
    sentShare,
    choose,
    commit: () => unlessBusy(commit),
    answer: (given: Partial<Answers>) =>
      isSaving || check({ ...state, answers: { ...state.answers, ...given } }),
    /** Answers about one sheet's columns say nothing of another's. */
    openSheet: (sheet?: string) =>
      isSaving || check({ ...state, answers: { sheet } as Partial<Answers> }),
  };
}

export type ImportFlow<Report extends FileReport, Answers extends { sheet?: string }> = ReturnType<
  typeof useImport<Report, Answers>
>;
