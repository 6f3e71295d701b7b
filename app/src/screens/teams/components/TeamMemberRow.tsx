import type { Member } from '@domain/api/members';
import type { Team } from '@domain/api/teams';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoveTeamMember } from '../../../api/teams';
import { XIcon } from '../../../components/icons';
import { MemberAvatar } from '../../../components/records';
import { attempt, Dialog, IconButton, Row, Titles } from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils';

interface Props {
  team: Team;
  member: Member;
  canRemove: boolean;
}

export function TeamMemberRow({ team, member, canRemove }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [removeMember, { isSaving }] = useRemoveTeamMember();
  const name = member.displayName;
  const isInvited = member.status === 'invited';
  const load = !isInvited && t('common.openOrders', { count: member.openOrderCount });

  function remove() {
    setAsking(false);
    attempt(() => removeMember({ teamId: team.id, memberId: member.id }));
  }

  return (
    <Row gap="md" style={styles.row}>
      <MemberAvatar member={member} />
      <Titles
        variant="value"
        title={name}
        subtitle={joinFacts(enumLabel('role', member.role), load)}
      />
      {canRemove && (
        <IconButton
          variant="plain"
          icon={XIcon}
          label={t('teams.detail.remove', { name })}
          disabled={isSaving}
          onPress={() => setAsking(true)}
        />
      )}
      <Dialog
        destructive
        visible={isAsking}
        title={t('teams.detail.removeTitle', { name, team: team.name })}
        message={t(isInvited ? 'teams.detail.removeInvitedMessage' : 'teams.detail.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, marginRight: -spacing.sm },
});
