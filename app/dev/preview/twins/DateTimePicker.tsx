import dayjs from 'dayjs';
import { fromWallClock, toWallClock } from '../../../src/utils';

const inputs = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

interface Props {
  value: Date;
  mode?: keyof typeof inputs;
  timeZoneName: string;
  accessibilityLabel?: string;
  onValueChange: (event: object, date: Date) => void;
}

export default function DateTimePicker({
  value,
  mode = 'date',
  timeZoneName,
  accessibilityLabel,
  onValueChange,
}: Props) {
  const { type, format } = inputs[mode];
  const wall = toWallClock(value.getTime(), timeZoneName);

  function pick(text: string) {
    const typed = dayjs.utc(wall.format(inputs.datetime.format.replace(format, text)));
    const picked = new Date(fromWallClock(typed, timeZoneName));
    onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked);
  }

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      value={wall.format(format)}
      onChange={({ target }) => target.value && pick(target.value)}
      style={style}
    />
  );
}

/** Imported by the app, and called only on Android. */
export const DateTimePickerAndroid = {};

const style = { font: '16px Lato-Bold', minHeight: 44, border: 0, background: 'none' };
