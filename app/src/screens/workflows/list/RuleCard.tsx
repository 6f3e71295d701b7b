import type { Rule } from '@domain/api/rules';
import { DAY } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { useEditRule } from '../../../api/rules';
import { assetIcon } from '../../../components/icons';
import { SwitchCard, usePower } from '../../../components/records';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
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
  const { id, assetName, lastFiredAt } = rule;
  const [edit] = useEditRule();
  const power = usePower(rule, enabled => edit({ id, enabled }));
  const isOn = !archived && power.value;

  const when = (at: number) =>
    (time.now - at < DAY ? time.dayTime : time.day)(at, { midSentence: true });
  const history = lastFiredAt
    ? t(isOn ? 'workflows.lastFired' : 'workflows.offLastFired', { when: when(lastFiredAt) })
    : t(isOn ? 'workflows.neverFired' : 'workflows.offNeverFired');

  return (
    <SwitchCard
      icon={assetIcon(rule.assetCategory, assetName)}
      title={assetName}
      subtitle={joinFacts(namesSite && rule.siteName, history)}
      onPress={() => navigation.navigate('RuleForm', { id })}
      switchLabel={t('workflows.switch', { asset: assetName, ...conditionWords(rule) })}
      power={!archived && power}
    >
      <RuleSentence rule={rule} quiet={!isOn} />
    </SwitchCard>
  );
}
