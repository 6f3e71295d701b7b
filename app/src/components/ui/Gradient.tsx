import { Fragment, memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { type GradientName, gradients, type GradientStop, type Ramp } from '../../theme';

interface Props {
  name: GradientName;
  radius?: number;
}

const toStop = ({ offset, color, opacity = 1 }: GradientStop) => (
  <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
);

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(function GradientFill({ name, radius }: Props) {
  const id = useId();
  const { direction, stops, washes }: Ramp = gradients[name];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={direction === 'down' ? 0 : 1} y2={1}>
            {stops.map(toStop)}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
        {washes?.map((wash, index) => (
          <Fragment key={index}>
            <Defs>
              <RadialGradient id={id + index}>{wash.stops.map(toStop)}</RadialGradient>
            </Defs>
            <Ellipse
              cx={wash.cx * 100}
              cy={wash.cy * 100}
              rx={wash.rx * 100}
              ry={wash.ry * 100}
              fill={`url(#${id}${index})`}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
