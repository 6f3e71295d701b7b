import { MOST_STEPS, type NewChecklist, type NewStep } from '@domain/api/checklists';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChevronDownIcon, ChevronUpIcon, PlusIcon } from '../../../components/icons';
import {
  Button,
  Divided,
  Field,
  IconButton,
  Row,
  Sheet,
  Titles,
  Touchable,
  useField,
} from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils';
import { describeRange } from '../describeRange';
import { StepForm } from './StepForm';

interface Props {
  control: Control<NewChecklist>;
  hint?: string;
}

export function StepsField({ control, hint }: Props) {
  const { t } = useTranslation();
  const { field, error } = useField({ control, name: 'steps' });
  const steps = field.value as NewStep[];
  const [opened, setOpened] = useState<number | null>(null);

  function splice(position: number, count: number, ...added: NewStep[]) {
    field.onChange([...steps.slice(0, position), ...added, ...steps.slice(position + count)]);
    setOpened(null);
  }
  const swapWithNext = (position: number) =>
    splice(position, 2, ...steps.slice(position, position + 2).reverse());

  return (
    <Field hint={hint} error={error && steps.length === 0 ? t('checklists.form.noSteps') : error}>
      <Divided>
        {steps.map((step, position) => (
          <Row key={position} gap="xxs">
            <Touchable onPress={() => setOpened(position)} style={styles.step}>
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
              icon={ChevronUpIcon}
              label={t('checklists.form.moveUp', { number: position + 1 })}
              disabled={position === 0}
              onPress={() => swapWithNext(position - 1)}
            />
            <IconButton
              variant="plain"
              icon={ChevronDownIcon}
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
        onPress={() => setOpened(steps.length)}
      />
      <Sheet
        visible={opened !== null}
        title={t('checklists.form.step', { number: (opened ?? 0) + 1 })}
        onClose={() => setOpened(null)}
      >
        {opened !== null && (
          <StepForm
            step={steps[opened]}
            onDone={step => splice(opened, 1, step)}
            onRemove={() => splice(opened, 1)}
          />
        )}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, flexDirection: 'row', paddingVertical: spacing.md - 2 },
});
