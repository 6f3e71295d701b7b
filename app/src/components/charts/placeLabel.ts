import { minBy, windowed } from 'es-toolkit';
import { spacing } from '../../theme';
import { LABEL_HEIGHT, labelWidth } from './ChartLabel';
import type { Frame } from './Plot';
import type { Point } from './series';

/**
 * The start of the baseline for a threshold's label: at either end of its line, over or under it,
 * wherever the trace crosses it least.
 */
export function placeLabel(frame: Frame, runs: readonly Point[][], value: number, label: string) {
  const level = frame.y(value);
  const width = labelWidth(label);
  const start = frame.left && frame.left + spacing.xs;
  const places = [level - spacing.xs - 2, level + LABEL_HEIGHT]
    .filter(y => y >= LABEL_HEIGHT - 2 && y < frame.bottom)
    .flatMap(y => [start, frame.right - width - spacing.xs].map(x => ({ x, y })));

  const strokes = runs.flatMap(run => windowed(run, 2));
  const crossings = ({ x, y }: { x: number; y: number }) =>
    strokes.filter(
      ends =>
        ends.some(end => frame.x(end.at) >= x) &&
        ends.some(end => frame.x(end.at) <= x + width) &&
        ends.some(end => frame.y(end.value) >= y - LABEL_HEIGHT + 2) &&
        ends.some(end => frame.y(end.value) <= y + 2),
    ).length;

  return minBy(places, crossings) ?? { x: start, y: level };
}
