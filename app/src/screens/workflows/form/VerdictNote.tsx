import type { Verdict } from '@domain/api/rule-trials';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircleCheckIcon, Icon, ZapIcon } from '../../../components/icons';
import { Row, Strong, Text } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { formatValue, joinFacts } from '../../../utils';

interface Props {
  verdict: Verdict;
  timeZone?: string;
}

export function VerdictNote({ verdict: { result, reading, heldBackBy }, timeZone }: Props) {
  const { t } = useTranslation();
  const time = useTime(timeZone);
  const triggers = result === 'would trigger';
  const outcome = triggers ? 'triggers' : 'doesNot';
  const { switchedOff, sustain, cooldownUntil, liveOrder } = heldBackBy;
  const reasons = joinFacts(
    switchedOff && t('workflows.test.switchedOff'),
    sustain && t('workflows.test.sustain', sustain),
    !!cooldownUntil &&
      t('workflows.test.cooldown', { time: time.stamp(cooldownUntil, { midSentence: true }) }),
    liveOrder && t('workflows.test.liveOrder', { number: liveOrder.number }),
  );

  return (
    <View accessible role="status" aria-live="polite">
      <Row gap="xs" style={styles.line}>
        <Icon icon={triggers ? ZapIcon : CircleCheckIcon} color="brand" size={17} />
        <Text variant="meta" style={styles.words}>
          <Trans
            i18nKey={`workflows.test.${reading ? outcome : 'noReading'}`}
            components={{
              b: <Strong color="brand" />,
              value: (
                <Text variant="meta">{reading && formatValue(reading.value, reading.unit)}</Text>
              ),
            }}
          />
        </Text>
      </Row>
      {!!reasons && (
        <Text variant="caption" color="secondary" align="center">
          {t('workflows.test.heldBack', { reasons })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
