import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloudOffIcon, CloudUploadIcon, UsersRoundIcon } from '../../../components/icons';
import { Card, IconTile, Notice, Row, Text, Titles } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { kindOf } from '../../../redux/queue/kinds';
import type { QueueItem } from '../../../services/queueStorage';
import { joinFacts } from '../../../utils';

interface Props {
  item: QueueItem;
  /** Its buttons. */
  children?: ReactNode;
}

export function ChangeCard({ item, children }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const { title, subject, text } = kindOf(item).describe(item.payload, t);
  const { refusal } = item;

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={refusal ? CloudOffIcon : CloudUploadIcon}
          tone={refusal && !refusal.isConflict ? 'danger' : 'warning'}
          size={44}
        />
        <Titles
          title={subject ?? title}
          subtitle={joinFacts(subject && title, time.dayTime(item.createdAt))}
        />
      </Row>
      {!!text && (
        <Text selectable variant="prose">
          {text}
        </Text>
      )}
      {refusal?.isConflict ? (
        <Notice
          tone="warning"
          icon={UsersRoundIcon}
          message={t(text ? 'notSent.conflictWithNote' : 'notSent.conflict')}
        />
      ) : (
        refusal && <Notice message={refusal.message} />
      )}
      {children && (
        <Row gap="md" align="stretch">
          {children}
        </Row>
      )}
    </Card>
  );
}
