import type { Member } from '@domain/api/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '../../../components/records';
import { Card, Row, Titles } from '../../../components/ui';
import { spacing } from '../../../theme';
import { describeRoleAndTeams, joinFacts } from '../../../utils';
import { MemberStatusPill } from './MemberStatusPill';

interface Props {
  member: Member;
  onPress: (member: Member) => void;
}

export function MemberCard({ member, onPress }: Props) {
  const { t } = useTranslation();
  const hasExpired = member.invitation?.status === 'expired';
  return (
    <Card onPress={() => onPress(member)} style={styles.card}>
      <Row wrap style={styles.parts}>
        <Row gap="md" style={styles.person}>
          <MemberAvatar member={member} />
          <Titles
            title={member.displayName}
            subtitle={joinFacts(
              describeRoleAndTeams(member),
              hasExpired && t('members.invitationExpired'),
            )}
          />
        </Row>
        <MemberStatusPill status={member.status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md - 1 },
  parts: { justifyContent: 'flex-end' },
  // With less room than this for the name, the pill moves to a line of its own.
  person: { flexGrow: 1, flexBasis: 150 },
});
