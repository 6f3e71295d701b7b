import type { AuditEntry } from '@domain/api/audit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CalendarClockIcon,
  type IconGlyph,
  KeyRoundIcon,
  RadioIcon,
  SettingsIcon,
  UserRoundIcon,
  WorkflowIcon,
} from '../../../components/icons';
import { ChangeLine } from '../../../components/records';
import { Card, Divider, IconTile, Row, Text, Titles } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { enumLabel } from '../../../i18n';
import type { Tone } from '../../../theme';

interface Props {
  entry: AuditEntry;
}

const subjectIcons: Record<string, IconGlyph> = {
  member: UserRoundIcon,
  rule: WorkflowIcon,
  schedule: CalendarClockIcon,
  sensor: RadioIcon,
  ingest_key: KeyRoundIcon,
};

const actionTones: Record<string, Tone> = {
  created: 'leaf',
  joined: 'leaf',
  restored: 'leaf',
  reactivated: 'leaf',
  archived: 'muted',
  revoked: 'danger',
  deactivated: 'danger',
};

export function EntryCard({ entry }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const { subject, action, changes, at } = entry;

  return (
    <Card>
      <Row gap="md" accessible>
        <IconTile icon={subjectIcons[subject] ?? SettingsIcon} tone={actionTones[action]} />
        <Titles
          variant="value"
          title={entry.subjectName}
          subtitle={t('audit.happened', {
            subject: enumLabel('auditSubject', subject),
            action: enumLabel('auditAction', action).toLowerCase(),
            actor: entry.actorName,
            context: `${subject}_${action}`,
          })}
        />
        <View>
          {[time.day(at), time.time(at)].map(line => (
            <Text key={line} variant="caption" color="secondary" align="right">
              {line}
            </Text>
          ))}
        </View>
      </Row>
      {changes.length > 0 && <Divider />}
      {changes.map((change, position) => (
        <ChangeLine key={position} change={change} />
      ))}
    </Card>
  );
}
