import type { AnswerValue, OrderStep } from '@domain/api/checklists';
import type { WorkOrder } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox, Text, Touchable } from '../../../components/ui';
import type { Shown } from '../../../hooks/useWorkOrders';
import { sizes, spacing } from '../../../theme';
import { PassFail } from './PassFail';
import { StepOutcome } from './StepOutcome';
import { TypedAnswer } from './TypedAnswer';

interface Props {
  order: WorkOrder;
  step: Shown<OrderStep>;
  number: number;
  disabled: boolean;
  onAnswer: (value: AnswerValue) => void;
  /** Asks for an answer that takes more than a tap. */
  onOpen: () => void;
}

export function StepRow({ order, step, number, disabled, onAnswer, onOpen }: Props) {
  const { t } = useTranslation();
  const { kind, label, required } = step;
  const value = step.answer?.value ?? null;
  const name = required ? t('checklists.order.requiredStep', { label }) : label;
  const prompt = (
    <Text variant="value" style={styles.shrink}>
      {`${number}. ${label}`}
      {required && !disabled && (
        <Text variant="value" color="danger">
          {' *'}
        </Text>
      )}
    </Text>
  );

  return (
    <View role="group" aria-label={label} style={styles.step}>
      {kind === 'tick' ? (
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={value === true}
          disabled={disabled}
          onPress={() => onAnswer(value ? null : true)}
          style={styles.tick}
        >
          {prompt}
          <Checkbox checked={value === true} />
        </Touchable>
      ) : (
        prompt
      )}
      {kind === 'pass_fail' && (
        <PassFail
          label={name}
          value={value}
          disabled={disabled}
          onPass={() => onAnswer(value ? null : true)}
          onFail={onOpen}
        />
      )}
      {(kind === 'number' || kind === 'text') && (
        <TypedAnswer step={step} disabled={disabled} onOpen={onOpen} />
      )}
      <StepOutcome order={order} step={step} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm - 2, paddingVertical: spacing.lg - 2 },
  tick: {
    minHeight: sizes.target,
    marginVertical: -spacing.md + 2,
    paddingVertical: spacing.md - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    // A finished order's answers can't be changed, and must still be easy to read.
    opacity: 1,
  },
  shrink: { flexShrink: 1 },
});
