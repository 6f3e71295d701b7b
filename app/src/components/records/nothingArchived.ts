import { i18next } from '../../i18n';
import { ArchiveIcon } from '../icons';
import type { EmptyStateProps } from '../ui';

export const nothingArchived = (): EmptyStateProps => ({
  icon: ArchiveIcon,
  title: i18next.t('archive.emptyTitle'),
  message: i18next.t('archive.emptyMessage'),
});
