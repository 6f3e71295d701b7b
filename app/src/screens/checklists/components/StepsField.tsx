import { MOST_STEPS, type NewChecklist, type NewStep } from '@domain/api/checklists';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArrowDownIcon, ArrowUpIcon, PlusIcon } from '../../../components/icons';
import {
  Button,
  Divided,
  Field,
  IconButton,
  Row,
  Text,
  Titles,
  Touchable,
  useField,
} from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeRange, joinFacts } from '../../../utils';
import { StepSheet } from './StepSheet';

interface Props {
  control: Control<NewChecklist>;
  hint?: string;
}

export function StepsField({ control, hint }: Props) {
  const { t } = useTranslation();
  const { field, error } = useField({ control, name: 'steps' });
  const steps = field.value as NewStep[];
  const [sheet, setSheet] = useState({ position: -1, steps, visible: false, draft: 0 });
  const close = () => setSheet({ ...sheet, visible: false });

  function open(position: number) {
    const isSameStep = position === sheet.position && isEqual(steps, sheet.steps);
    setSheet({ position, steps, visible: true, draft: sheet.draft + Number(!isSameStep) });
  }

  function splice(position: number, count: number, ...added: NewStep[]) {
    field.onChange([...steps.slice(0, position), ...added, ...steps.slice(position + count)]);
    close();
  }
  const swapWithNext = (position: number) =>
    splice(position, 2, ...steps.slice(position, position + 2).reverse());

  return (
    <Field hint={hint} error={error && steps.length === 0 ? t('checklists.form.noSteps') : error}>
      {steps.length > 0 && (
        <Text variant="caption" color="secondary">
          {t('checklists.form.stepsHint')}
        </Text>
      )}
      <Divided>
        {steps.map((step, position) => (
          <Row key={position} gap="xxs">
            <Touchable onPress={() => open(position)} style={styles.step}>
              <Titles
                variant="value"
                title={`${position + 1}. ${step.label}`}
                subtitle={joinFacts(
                  enumLabel('stepKind', step.kind),
                  step.kind === 'number' && describeRange(step),
                  !step.required && t('checklists.form.optional'),
                )}
              />
            </Touchable>
            <IconButton
              variant="plain"
              icon={ArrowUpIcon}
              label={t('checklists.form.moveUp', { number: position + 1 })}
              disabled={position === 0}
              onPress={() => swapWithNext(position - 1)}
            />
            <IconButton
              variant="plain"
              icon={ArrowDownIcon}
              label={t('checklists.form.moveDown', { number: position + 1 })}
              disabled={position === steps.length - 1}
              onPress={() => swapWithNext(position)}
            />
          </Row>
        ))}
      </Divided>
      <Button
        size="small"
        variant="dashed"
        icon={PlusIcon}
        label={t('checklists.form.addStep')}
        disabled={steps.length >= MOST_STEPS}
        onPress={() => open(steps.length)}
      />
      <StepSheet
        key={sheet.draft}
        visible={sheet.visible}
        title={t('checklists.form.step', { number: sheet.position + 1 })}
        step={steps[sheet.position]}
        onDone={step => splice(sheet.position, 1, step)}
        onRemove={() => splice(sheet.position, 1)}
        onClose={close}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, flexDirection: 'row', paddingVertical: spacing.md - 2 },
});
