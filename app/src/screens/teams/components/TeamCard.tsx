import type { Team } from '@domain/api/teams';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, Icon } from '../../../components/icons';
import { Avatar, Card, Counts, Divider, IconTile, Row, Titles } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { colors, spacing } from '../../../theme';
import { tradeIcon } from '../tradeIcon';

export function TeamCard({ team }: { team: Team }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isCramped = useIsCramped();
  return (
    <Card onPress={() => navigate('TeamDetail', { id: team.id })} style={styles.card}>
      <Row gap="md">
        <IconTile
          icon={tradeIcon(team.trade)}
          tone={team.archivedAt ? 'muted' : 'brand'}
          size={44}
        />
        <Titles title={team.name} subtitle={team.description} />
        <Icon icon={ChevronRightIcon} color="muted" size={18} />
      </Row>
      <Divider />
      <Row spread style={styles.foot}>
        <Row wrap gap="md" style={styles.counts}>
          <Counts phrases={[t('teams.members', { count: team.memberCount })]} />
          <View style={styles.rule} />
          <Counts phrases={[t('common.openOrders', { count: team.openOrderCount })]} />
        </Row>
        {!isCramped && (
          <Row gap="xxs">
            {team.memberNames.map((name, index) => (
              <Avatar key={index} name={name} tone="selected" />
            ))}
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md - 1, paddingBottom: spacing.md },
  foot: { minHeight: 27 },
  counts: { flexShrink: 1, rowGap: spacing.xxs },
  rule: { width: 1, height: 16, backgroundColor: colors.edge },
});
