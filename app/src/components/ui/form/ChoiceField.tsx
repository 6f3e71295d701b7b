import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { colors, spacing } from '../../../theme';
import { Icon } from '../../icons';
import type { Option } from '../picker/options';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { fieldBox } from './fieldBox';
import { type FieldProps, useField } from './useField';

interface Props<Value> {
  /** An option with an icon or a `symbol` is drawn as a tile. */
  options: readonly (Option<Value> & { symbol?: string })[];
  onChosen?: (value: Value) => void;
}

const MOST_IN_ONE_ROW = 5;

/** A few choices, all in view. */
export function ChoiceField<Values extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  options,
  onChosen,
  disabled,
  ...frame
}: FieldProps<Values, Output> & Props<Value>) {
  const { field, error } = useField({ control, name });
  const isCramped = useIsCramped();
  const perRow = options.length > MOST_IN_ONE_ROW ? 3 : options.length;
  return (
    <Field {...frame} error={error}>
      <Row wrap align="stretch" role="radiogroup" aria-label={frame.label}>
        {options.map(({ value, label, icon, symbol }) => {
          const chosen = value === field.value;
          const color = chosen ? 'inverse' : 'inkSoft';
          const isTile = !!(icon || symbol);
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => {
                field.onChange(value);
                onChosen?.(value);
              }}
              style={[
                fieldBox.box,
                styles.choice,
                isTile && styles.tile,
                { minWidth: `${80 / (isCramped ? 2 : perRow)}%` },
                chosen && styles.chosen,
              ]}
            >
              {icon && <Icon icon={icon} color={color} />}
              {!!symbol && (
                <Text variant="section" color={color}>
                  {symbol}
                </Text>
              )}
              <Text variant={isTile ? 'pill' : 'label'} color={color} align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs + 1,
  },
  tile: { gap: spacing.xxs, paddingVertical: spacing.sm },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
});
