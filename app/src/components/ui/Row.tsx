import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'flex-start' | 'baseline' | 'stretch';
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
