import type { Rule } from '@domain/api/rules';
import { MINUTE } from '@domain/durations';
import { Trans, useTranslation } from 'react-i18next';
import { Strong, Text } from '../../components/ui';
import { enumLabel, i18next } from '../../i18n';
import { formatDuration, formatTyped } from '../../utils';

interface Props {
  rule: Rule;
  quiet?: boolean;
}

export function conditionWords(rule: Rule) {
  const comparator = enumLabel('comparator', rule.comparator).toLowerCase();
  return {
    subject:
      rule.sensorName ?? i18next.t('workflows.sentence.anyOfMetric', { metric: rule.metric ?? '' }),
    limit: `${comparator} ${formatTyped(rule.threshold, rule.unit ?? '')}`,
  };
}

export function RuleSentence({ rule, quiet }: Props) {
  const { t } = useTranslation();
  const { subject, limit } = conditionWords(rule);
  const color = quiet ? 'muted' : 'ink';
  const strong = (text?: string) => <Strong color={color}>{text}</Strong>;
  const sentence = t(`workflows.sentence.${rule.sustainMinutes > 0 ? 'sustained' : 'atOnce'}`, {
    order: t(`workflows.sentence.order.${rule.priority}`, t('workflows.sentence.order.unknown')),
    assignee: t(
      `workflows.sentence.assignee.${rule.assignMode}`,
      t('workflows.sentence.assignee.fixed'),
    ),
  });

  // Names go in as components, where nothing in them is read as markup.
  return (
    <Text variant="prose" color={color}>
      <Trans
        defaults={sentence}
        components={{
          b: strong(),
          subject: strong(subject),
          limit: <Strong color={quiet ? color : 'brand'}>{limit}</Strong>,
          duration: strong(formatDuration(rule.sustainMinutes * MINUTE).replaceAll(' ', '\u00A0')),
          who: strong(rule.fixedMemberName ?? rule.teamName),
        }}
      />
    </Text>
  );
}
