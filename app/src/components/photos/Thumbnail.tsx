import { Image, StyleSheet, View } from 'react-native';
import { useImage, type ImageSource } from '../../hooks/useImage';
import { colors, radii, spacing, type Tone } from '../../theme';
import { CloudOffIcon, Icon, type IconGlyph, ImageIcon } from '../icons';
import { IconTile, Touchable } from '../ui';

interface Props {
  photo: ImageSource;
  label: string;
  badge?: { icon: IconGlyph; tone: Tone };
  onPress: () => void;
}

const SIDE = 83;

export function Thumbnail({ photo, label, badge, onPress }: Props) {
  const { uri, error } = useImage(photo, 'thumbnail');
  return (
    <Touchable aria-label={label} aria-busy={!uri && !error} onPress={onPress} style={styles.tile}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={error ? CloudOffIcon : ImageIcon} color="muted" />
      )}
      {badge && (
        <View style={styles.badge}>
          <IconTile round size={24} {...badge} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.box,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.bone,
  },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
