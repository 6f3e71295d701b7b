import dayjs from 'dayjs';

const inputs = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

interface Props {
  value: Date;
  mode?: keyof typeof inputs;
  accessibilityLabel?: string;
  onValueChange: (event: object, date: Date) => void;
}

export default function DateTimePicker({
  value,
  mode = 'date',
  accessibilityLabel,
  onValueChange,
}: Props) {
  const { type, format } = inputs[mode];

  function pick(text: string) {
    const picked = new Date(dayjs(value).format(inputs.datetime.format.replace(format, text)));
    onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked);
  }

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      value={dayjs(value).format(format)}
      onChange={({ target }) => target.value && pick(target.value)}
      style={style}
    />
  );
}

/** Imported by the app, and called only on Android. */
export const DateTimePickerAndroid = {};

const style = { font: '16px Lato-Bold', minHeight: 44, border: 0, background: 'none' };
