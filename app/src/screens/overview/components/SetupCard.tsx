import { type Overview, type SetupStep, setupSteps } from '@domain/api/overview';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronRightIcon,
  Icon,
  type IconGlyph,
  KeyRoundIcon,
  MapPinIcon,
  ThermometerIcon,
  UserRoundPlusIcon,
  UsersRoundIcon,
  WorkflowIcon,
  WrenchIcon,
} from '../../../components/icons';
import { Card, IconTile, Row, Text, Titles } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { colors, radii } from '../../../theme';

interface Props {
  next: Overview['nextSetupStep'];
}

/** Leads the Admin of a new organisation, one step at a time, to its first sensor order. */
export function SetupCard({ next }: Props) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const done = setupSteps.findIndex(known => known === next);
  const step = setupSteps[done];
  if (!step) {
    return null;
  }

  const ways: Record<SetupStep, [IconGlyph, () => void]> = {
    team: [UsersRoundIcon, () => navigate('TeamForm')],
    member: [UserRoundPlusIcon, () => navigate('InviteForm')],
    site: [MapPinIcon, () => navigate('SiteForm')],
    asset: [WrenchIcon, () => navigate('AssetForm')],
    sensor: [ThermometerIcon, () => navigate('SensorForm')],
    reading: [KeyRoundIcon, () => navigate('IngestKeyForm')],
    rule: [WorkflowIcon, () => navigate('RuleForm')],
  };
  const [icon, open] = ways[step];

  return (
    <Card onPress={open}>
      <Text variant="overline" color="brand">
        {t('overview.setup.progress', { step: done + 1, steps: setupSteps.length })}
      </Text>
      <Row gap="md">
        <IconTile icon={icon} size={44} />
        <Titles
          title={t(`overview.setup.${step}.title`)}
          subtitle={t(`overview.setup.${step}.message`)}
        />
        <Icon icon={ChevronRightIcon} color="muted" size={18} />
      </Row>
      <Row gap="xs">
        {setupSteps.map((name, index) => (
          <View
            key={name}
            style={[styles.step, index < done && styles.done, index === done && styles.next]}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 5, borderRadius: radii.round, backgroundColor: colors.bone },
  done: { backgroundColor: colors.brand },
  next: { backgroundColor: colors.selectionEdge },
});
