import type { NotificationCounts } from '@domain/api/notifications';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../../components/ui';
import { formatNumber, joinFacts } from '../../../utils';

interface Props {
  counts: NotificationCounts | undefined;
  onlyUnread: boolean;
  onChange: (onlyUnread: boolean) => void;
}

export function ReadFilter({ counts, onlyUnread, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Chip
        label={joinFacts(t('notifications.all'), counts && formatNumber(counts.total))}
        selected={!onlyUnread}
        onPress={() => onChange(false)}
      />
      <Chip
        label={joinFacts(t('notifications.unread'), counts && formatNumber(counts.unread))}
        selected={onlyUnread}
        onPress={() => onChange(true)}
      />
    </Row>
  );
}
