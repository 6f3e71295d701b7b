import { describeError } from '../../../api/describeError';
import { ApiError } from '../../../api/ApiError';
import { i18next } from '../../../i18n';

interface ToastContent {
  title: string;
  message?: string;
  tone?: 'success' | 'danger' | 'warning' | 'brand';
  action?: { label: string; onPress: () => void };
  /** In milliseconds. */
  duration?: number;
}

let current: ToastContent | null = null;
let height = 0;
const listeners = new Set<() => void>();
const notify = () => listeners.forEach(listener => listener());

export const toastStore = {
  get: () => current,
  set(toast: ToastContent | null) {
    current = toast;
    notify();
  },
  /** Of the toast that was last drawn. */
  getHeight: () => height,
  setHeight(measured: number) {
    height = measured;
    notify();
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

export const hideToast = () => toastStore.set(null);

/** Replaces the toast on screen. Returns a function that takes this one away early. */
export function showToast(toast: ToastContent): () => void {
  toastStore.set(toast);
  return () => {
    if (current === toast) {
      hideToast();
    }
  };
}

/** A refusal of the request itself would only be repeated. */
function isWorthRetrying(error: unknown): boolean {
  const status = error instanceof ApiError && error.kind === 'refused' ? error.status : undefined;
  return status === undefined || status === 429 || status >= 500;
}

/** Says why a save failed, with Retry when trying again could help. */
export function showFailure(
  error: unknown,
  retry?: () => void,
  title: string = i18next.t('kit.error.saveTitle'),
): () => void {
  return showToast({
    tone: 'danger',
    title,
    message: describeError(error),
    action:
      retry && isWorthRetrying(error)
        ? { label: i18next.t('common.retry'), onPress: retry }
        : undefined,
  });
}

/** Runs a save that has no form, and shows its failure under `title`, with Retry. */
export async function attempt(action: () => Promise<unknown>, title?: string): Promise<void> {
  try {
    await action();
  } catch (error) {
    showFailure(error, () => attempt(action, title), title);
  }
}
