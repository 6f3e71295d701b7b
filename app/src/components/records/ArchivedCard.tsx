import { useTranslation } from 'react-i18next';
import { useTime } from '../../hooks/useTime';
import { ArchiveIcon } from '../icons';
import { attempt, Card, IconTile, Row, TextLink, Titles } from '../ui';

interface Props {
  archivedAt: number | null | undefined;
  /** False for a member who may not. */
  restore: (() => Promise<unknown>) | false;
}

/** Heads the screen of an archived record, and is nothing for one in use. */
export function ArchivedCard({ archivedAt, restore }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  if (!archivedAt) {
    return null;
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ArchiveIcon} tone="muted" />
        <Titles
          variant="value"
          title={t('archive.since', { day: time.day(archivedAt, { midSentence: true }) })}
          subtitle={t('archive.historyKept')}
        />
        {restore && <TextLink label={t('archive.restore')} onPress={() => attempt(restore)} />}
      </Row>
    </Card>
  );
}
