import { auditActions, auditSubjects } from '@domain/api/audit';
import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../api/audit';
import { HistoryIcon } from '../../components/icons';
import { enumOptions, ListScreen, useListControls } from '../../components/ui';
import { EntryCard } from './components/EntryCard';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const controls = useListControls<'subject' | 'action'>();
  const list = useAuditLog({
    q: controls.q,
    subject: controls.values('subject'),
    action: controls.values('action'),
  });

  return (
    <ListScreen
      title={t('audit.title')}
      list={list}
      controls={controls}
      searchPlaceholder={t('audit.search')}
      filters={[
        {
          key: 'subject',
          label: t('audit.subject'),
          options: enumOptions('auditSubject', auditSubjects),
          multiple: true,
        },
        {
          key: 'action',
          label: t('audit.action'),
          options: enumOptions('auditAction', auditActions),
          multiple: true,
        },
      ]}
      renderItem={entry => <EntryCard entry={entry} />}
      keyOf={entry => String(entry.id)}
      empty={{ icon: HistoryIcon, title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
    />
  );
}
