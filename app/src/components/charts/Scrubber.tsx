import { SECOND } from '@domain/durations';
import { bisector } from 'd3-array';
import { useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from '../ui';
import type { Frame } from './Plot';
import type { Point } from './series';

interface Props {
  frame: Frame;
  points: readonly Point[];
  describe: (point: Point) => { title: string; detail: string };
}

const byTime = bisector((point: Point) => point.at);
const BUBBLE = 132;
const DOT = 12;
const LINGER = 4 * SECOND;

/** Shows the point nearest to a finger, and keeps it a moment after the finger lifts. */
export function Scrubber({ frame: { x, y, right, top, bottom }, points, describe }: Props) {
  const [touch, setTouch] = useState<{ at: number; isDown: boolean } | null>(null);
  useEffect(() => {
    const timer = touch && !touch.isDown ? setTimeout(() => setTouch(null), LINGER) : undefined;
    return () => clearTimeout(timer);
  }, [touch]);

  const follow = (event: GestureResponderEvent) =>
    setTouch({ at: x.invert(event.nativeEvent.locationX), isDown: true });
  const point = touch && points[byTime.center(points, touch.at)];

  function renderReadout(shown: Point) {
    const { title, detail } = describe(shown);
    const [across, down] = [x(shown.at), y(shown.value)];
    const left = across > right / 2 ? across - BUBBLE - spacing.sm : across + spacing.sm;
    return (
      <>
        <View style={[styles.cursor, { left: across, top, height: bottom - top }]} />
        <View style={[styles.dot, { left: across - DOT / 2, top: down - DOT / 2 }]} />
        <View style={[styles.bubble, { left: Math.max(0, left) }]}>
          <Text variant="value" color="inverse" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="small" color="inverse" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        </View>
      </>
    );
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.surface]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => setTouch(last => last && { ...last, isDown: false })}
      onResponderTerminate={() => setTouch(null)}
    >
      {point && renderReadout(point)}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: 'box-only' },
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.controlEdge },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.ink,
  },
  bubble: {
    position: 'absolute',
    top: 0,
    width: BUBBLE,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm - 2,
    borderRadius: radii.small,
    backgroundColor: colors.ink,
  },
});
