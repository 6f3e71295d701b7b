import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';

interface Props {
  words: readonly string[];
  onChoose: (word: string) => void;
}

/** Usual entries for the free-text field above, which one tap fills in. */
export function Suggestions({ words, onChoose }: Props) {
  if (words.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.words}
    >
      {words.map(word => (
        <Touchable key={word} onPress={() => onChoose(word)} style={styles.word}>
          <Pill size="large" tone="brand" label={word} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  words: { gap: spacing.sm },
  word: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
