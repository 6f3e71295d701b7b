import type { Member } from '@domain/api/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '../../../components/records';
import { Row, Text } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils';
import { MemberStatusPill } from './MemberStatusPill';

interface Props {
  member: Member;
}

export function MemberSummary({ member }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const { invitation } = member;
  const expiry =
    invitation &&
    t(invitation.status === 'expired' ? 'members.actions.expired' : 'members.actions.expires', {
      date: time.date(invitation.expiresAt),
    });

  return (
    <Row gap="md">
      <MemberAvatar member={member} />
      <View style={styles.words}>
        <Row wrap style={styles.name}>
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {member.displayName}
          </Text>
          <MemberStatusPill status={member.status} />
        </Row>
        <Text variant="caption" color="secondary">
          {joinFacts(member.email, expiry)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: spacing.xxs },
  name: { rowGap: spacing.xxs },
});
