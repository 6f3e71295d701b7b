import type { DayRange } from '@domain/api/day-range';
import { findKey, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { formatRange, periodPresets } from '../../components/period';
import { useTime } from '../../hooks/useTime';

/** A preset is kept by name, so that it moves on while the tab stays mounted for days. */
export function usePeriod() {
  const time = useTime();
  const presets = periodPresets(time);
  const [chosen, setChosen] = useState<keyof typeof presets | DayRange>('month');

  return {
    ...(typeof chosen === 'string'
      ? presets[chosen]
      : { range: chosen, label: formatRange(chosen, time) }),
    onChoose: (range: DayRange) =>
      setChosen(findKey(presets, preset => isEqual(preset.range, range)) ?? range),
  };
}
