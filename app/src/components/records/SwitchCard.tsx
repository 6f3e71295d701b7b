import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChevronRightIcon, Icon, type IconGlyph } from '../icons';
import { Card, IconTile, Row, Switch, Titles } from '../ui';
import type { usePower } from './usePower';

interface Props {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  onPress: () => void;
  switchLabel: string;
  /** False for an archived record, which has no switch. */
  power: ReturnType<typeof usePower> | false;
  children: ReactNode;
}

/** The card of something that acts by itself while it is switched on. */
export function SwitchCard({
  icon,
  title,
  subtitle,
  onPress,
  switchLabel,
  power,
  children,
}: Props) {
  const isOn = power && power.value;
  // The switch lies over the card, since screen readers can't reach a control inside another.
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <Row gap="md" style={power && styles.besideSwitch}>
          <IconTile icon={icon} tone={isOn ? 'brand' : 'muted'} />
          <Titles title={title} subtitle={subtitle} color={isOn ? 'ink' : 'muted'} />
          {!power && <Icon icon={ChevronRightIcon} color="muted" size={18} />}
        </Row>
        {children}
      </Card>
      {power && (
        <View style={styles.switch}>
          <Switch label={switchLabel} {...power} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  besideSwitch: { paddingRight: 60 },
  switch: { position: 'absolute', top: spacing.md + 1, right: spacing.lg },
});
