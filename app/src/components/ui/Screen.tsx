import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { Gradient } from './Gradient';

interface Props {
  backdrop?: 'page' | 'signIn';
  children: ReactNode;
}

/** The page behind every screen: clear of the status bar and the keyboard, one column on a tablet. */
export function Screen({ backdrop = 'page', children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Gradient name={backdrop} />
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.column,
          { paddingTop: Math.max(top, spacing.sm), paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
});
