import type { OrderStep } from '@domain/api/checklists';
import { fails } from '@domain/work-orders/steps';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PencilIcon } from '../../../components/icons';
import { Button, IconButton, Pill, Row, Text } from '../../../components/ui';
import { describeRange, formatTyped } from '../../../utils';

interface Props {
  step: OrderStep;
  disabled: boolean;
  onOpen: () => void;
}

export function TypedAnswer({ step, disabled, onOpen }: Props) {
  const { t } = useTranslation();
  const value = step.answer?.value ?? null;
  const range = describeRange(step);
  const hasFailed = fails(step, value);

  return (
    <>
      {!!range && (
        <Text variant="caption" color="secondary">
          {range}
        </Text>
      )}
      {value === null && !disabled ? (
        <Button
          size="small"
          variant="dashed"
          icon={PencilIcon}
          label={t(
            step.kind === 'number' ? 'checklists.order.enterNumber' : 'checklists.order.enterText',
          )}
          onPress={onOpen}
        />
      ) : (
        <Row spread>
          {typeof value === 'number' ? (
            <Row wrap style={styles.shrink}>
              <Text variant="greeting" color={hasFailed ? 'danger' : 'ink'}>
                {formatTyped(value, step.unit)}
              </Text>
              {hasFailed && <Pill tone="danger" label={t('checklists.order.outOfRange')} />}
            </Row>
          ) : (
            <Text selectable variant="prose" color={value ? 'ink' : 'muted'} style={styles.shrink}>
              {value ?? t('checklists.order.unanswered')}
            </Text>
          )}
          {!disabled && (
            <IconButton
              variant="plain"
              icon={PencilIcon}
              color="brand"
              label={t('checklists.order.change', { label: step.label })}
              onPress={onOpen}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
