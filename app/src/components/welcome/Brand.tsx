import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, gradients, shadows } from '../../theme';
import { Row, Strong, Text } from '../ui';

const SIZE = 64;
const RADIUS = 18;
const DIAL = 'M18.57 48.43A19 19 0 1 1 45.43 48.43';
const LIMIT = 'M8 29H56';
const NEEDLE = 'M32 40 38 24.5';

export function Brand() {
  const { t } = useTranslation();
  const id = useId();
  const ground = `url(#${id})`;
  return (
    <Row gap="md">
      <View aria-hidden style={styles.mark}>
        <Svg width={SIZE} height={SIZE}>
          <Defs>
            <LinearGradient
              id={id}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={SIZE}
              y2={SIZE}
            >
              {gradients.hero.stops.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={SIZE} height={SIZE} rx={RADIUS} fill={ground} />
          <G fill="none" strokeLinecap="round">
            <Path d={DIAL} stroke={colors.inverse} strokeWidth={5.5} />
            <Path d={LIMIT} stroke={ground} strokeWidth={7} />
            <Path d={LIMIT} stroke={colors.markLine} strokeWidth={3} />
            <Path d={NEEDLE} stroke={ground} strokeWidth={7} />
            <Path d={NEEDLE} stroke={colors.inverse} strokeWidth={3.5} />
            <Circle cx={32} cy={40} r={4.5} fill={colors.inverse} />
          </G>
        </Svg>
      </View>
      <Text variant="greeting">
        {t('signIn.wordmark.start')}
        <Strong color="brand">{t('signIn.wordmark.end')}</Strong>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: RADIUS, boxShadow: shadows.button },
});
