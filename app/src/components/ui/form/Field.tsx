import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpoken } from '../../../hooks/useSpoken';
import { spacing } from '../../../theme';
import { Text } from '../Text';

interface Props {
  label?: string;
  required?: boolean;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, required, hint, error, children }: Props) {
  useSpoken(error);
  return (
    <View style={styles.field}>
      {!!label && (
        <Text aria-hidden variant="label">
          {label}
          {required && (
            <Text variant="label" color="danger">
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
});
