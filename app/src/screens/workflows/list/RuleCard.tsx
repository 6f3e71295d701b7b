import type { Rule } from '@domain/api/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditRule } from '../../../api/rules';
import { assetIcon } from '../../../components/icons';
import { attempt, Card, IconTile, Row, Switch, Titles, useTime } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils';
import { conditionWords, RuleSentence } from '../RuleSentence';

interface Props {
  rule: Rule;
  archived?: boolean;
  namesSite: boolean;
}

export function RuleCard({ rule, archived, namesSite }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(rule.timeZone);
  const [edit, { isSaving }] = useEditRule();
  // The switch moves at the tap, and follows the list again once that has a newer rule.
  const [flip, setFlip] = useState<{ of: Rule; enabled: boolean }>();
  const isOn = !archived && (flip?.of === rule ? flip : rule).enabled;
  const { id, assetName, lastFiredAt } = rule;

  async function switchTo(enabled: boolean) {
    setFlip({ of: rule, enabled });
    try {
      await edit({ id, enabled });
    } catch (error) {
      setFlip(undefined);
      throw error;
    }
  }

  const history = lastFiredAt
    ? t(isOn ? 'workflows.lastFired' : 'workflows.offLastFired', {
        when: time.dayTime(lastFiredAt, { midSentence: true }),
      })
    : t(isOn ? 'workflows.neverFired' : 'workflows.offNeverFired');

  // The switch lies over the card, since screen readers can't reach a control inside another.
  return (
    <View>
      <Card onPress={() => navigation.navigate('RuleForm', { id })} style={styles.card}>
        <Row gap="md" style={!archived && styles.besideSwitch}>
          <IconTile
            icon={assetIcon(rule.assetCategory, assetName)}
            tone={isOn ? 'brand' : 'muted'}
          />
          <Titles
            title={assetName}
            subtitle={joinFacts(namesSite && rule.siteName, history)}
            color={isOn ? 'ink' : 'muted'}
          />
        </Row>
        <RuleSentence rule={rule} quiet={!isOn} />
      </Card>
      {!archived && (
        <View style={styles.switch}>
          <Switch
            label={t('workflows.switch', { asset: assetName, ...conditionWords(rule) })}
            value={isOn}
            disabled={isSaving}
            onChange={enabled => attempt(() => switchTo(enabled))}
          />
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
