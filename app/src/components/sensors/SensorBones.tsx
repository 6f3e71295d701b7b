import { radii, sizes } from '../../theme';
import { ChartBones } from '../charts';
import { Bone, CardBones } from '../ui';

/** The shape of a screen that leads with `RangeSegments` and a `SensorCard`. */
export function SensorBones() {
  return (
    <>
      <Bone onPage height={sizes.field} radius={radii.box} />
      <ChartBones />
      <CardBones />
    </>
  );
}
