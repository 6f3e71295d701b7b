import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { ErrorState } from '../../../components/ui';
import { useImage, type ImageSource } from '../../../hooks/useImage';
import { colors, radii } from '../../../theme';

interface Props {
  photo: ImageSource;
  label: string;
}

/** Fills the screen between the bars. A pinch or a double tap zooms. */
export function FullPhoto({ photo, label }: Props) {
  const { uri, error, retry } = useImage(photo, 'full');
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.stage, !error && styles.dark]}
    >
      {error && <ErrorState error={error} onRetry={retry} />}
      {!error && !uri && <ActivityIndicator size="large" color={colors.inverse} />}
      {!!uri && (
        <ResumableZoom maxScale={4}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width, height }}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Runs on beneath the footer's round corners.
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden', marginBottom: -radii.bar },
  dark: { backgroundColor: colors.ink },
});
