import { StyleSheet, View } from 'react-native';
import { radii, type Tone, tones } from '../../theme';

interface Props {
  tone: Tone;
  size?: number;
}

export function Dot({ tone, size = 8 }: Props) {
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: tones[tone].text }]} />
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round },
});
