import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { type ColorName, colors } from '../../theme';
import { valueAxis } from './axes';
import { Bands } from './Bands';
import { formatNumber } from '../../utils';
import { type Frame, Plot } from './Plot';

interface Props {
  label: string;
  /** Each has a count for every colour. */
  groups: { label: string; counts: number[] }[];
  seriesColors: ColorName[];
  selected: number | undefined;
  onSelect: (index: number) => void;
}

const HEIGHT = 168;
/** The share of a group's width that its columns take. */
const FILLED = 0.72;
const ROUNDING = 2;

export function ColumnChart({ label, groups, seriesColors, selected, onSelect }: Props) {
  const { domain, ticks } = valueAxis(
    [0, 1, ...groups.flatMap(group => group.counts)],
    formatNumber,
  );
  const width = FILLED / seriesColors.length;

  const renderColumns = ({ x, y, bottom }: Frame) =>
    groups.flatMap(({ counts }, group) =>
      seriesColors.map((color, series) => (
        <Rect
          key={`${group} ${color}`}
          x={x(group + (1 - FILLED) / 2 + series * width)}
          y={y(counts[series] ?? 0)}
          width={x(width) - x(0)}
          height={bottom - y(counts[series] ?? 0)}
          rx={ROUNDING}
          fill={colors[color]}
        />
      )),
    );

  return (
    <Plot
      label={label}
      height={HEIGHT}
      xAxis={{
        domain: [0, groups.length],
        ticks: groups.map((group, index) => ({ value: index + 0.5, label: group.label })),
      }}
      yAxis={{ domain, ticks: ticks.filter(tick => Number.isInteger(tick.value)) }}
      renderOverlay={({ x }) => (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            onSelect(clamp(Math.floor(x.invert(nativeEvent.locationX)), 0, groups.length - 1))
          }
        />
      )}
    >
      {frame => (
        <>
          {selected !== undefined && (
            <Bands frame={frame} spans={[{ from: selected, to: selected + 1 }]} color="brand" />
          )}
          {renderColumns(frame)}
        </>
      )}
    </Plot>
  );
}
