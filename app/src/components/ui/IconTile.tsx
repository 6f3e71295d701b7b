import { StyleSheet, View } from 'react-native';
import { radii, type Tone, tones } from '../../theme';
import { Icon, type IconGlyph } from '../icons';

interface Props {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 40, round }: Props) {
  const borderRadius = round ? radii.round : size * 0.3;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon icon={icon} tone={tone} size={Math.max(15, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
