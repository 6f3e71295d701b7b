import type { Overview } from '@domain/api/overview';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronRightIcon,
  ClipboardListIcon,
  ClockAlertIcon,
  Icon,
  RadioIcon,
  UserRoundIcon,
} from '../../../components/icons';
import { Gradient, Row, Text, Touchable } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useAppNavigation, useOpenTab } from '../../../navigation/useAppNavigation';
import { colors, radii, shadows, spacing } from '../../../theme';
import { formatNumber } from '../../../utils';

interface Props {
  counts: Overview['counts'] | undefined;
}

const TILES = [
  { name: 'open', icon: ClipboardListIcon, view: 'open' },
  { name: 'overdue', icon: ClockAlertIcon, view: 'overdue' },
  { name: 'assignedToMe', icon: UserRoundIcon, view: 'mine' },
  { name: 'activeAlerts', icon: RadioIcon, view: null },
] as const;

const WIDEST_IN_ONE_ROW = 999;

const chevron = <Icon icon={ChevronRightIcon} color="inverse" size={15} />;

export function CountsHero({ counts }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const isCramped = useIsCramped();
  const inTwoRows =
    isCramped || TILES.some(({ name }) => counts && counts[name] > WIDEST_IN_ONE_ROW);

  return (
    <View style={styles.hero}>
      <Gradient name="hero" radius={radii.card} />
      {TILES.map(({ name, icon, view }) => {
        const label = t(`overview.counts.${name}`);
        const value = counts ? formatNumber(counts[name]) : '–';
        return (
          <Touchable
            key={name}
            aria-label={t('kit.list.chip', { name: label, value })}
            onPress={() =>
              view
                ? openTab('WorkOrders', { view, openedAt: Date.now() })
                : navigation.navigate('Alerts', { active: true })
            }
            style={[styles.tile, inTwoRows && styles.half]}
          >
            {!isCramped && (
              <Row spread style={styles.icons}>
                <Icon icon={icon} color="inverse" size={19} />
                {chevron}
              </Row>
            )}
            <Row gap="xxs">
              <Text
                variant="numeral"
                color="inverse"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.count}
              >
                {value}
              </Text>
              {isCramped && chevron}
            </Row>
            <Text variant="meta" color="inverse">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm - 1,
    padding: spacing.md - 2,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    boxShadow: shadows.button,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    paddingLeft: spacing.md - 2,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.box,
    borderWidth: 1,
    borderColor: colors.heroEdge,
    backgroundColor: colors.heroTile,
  },
  half: { flexBasis: '40%' },
  icons: { marginBottom: spacing.md },
  count: { flex: 1 },
});
