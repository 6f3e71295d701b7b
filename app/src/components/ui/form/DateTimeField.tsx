import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTime } from '../../../hooks/useTime';
import { colors } from '../../../theme';
import { fromWallClock, toWallClock, zoneOnPhone } from '../../../utils';
import { CalendarIcon } from '../../icons';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

interface Props {
  /** The site's zone; the organisation's by default. */
  timeZone?: string | null;
  placeholder?: string;
  /** Asks for no time, and holds a date such as "2027-01-07". */
  dayOnly?: boolean;
}

/** Holds an ISO instant, as the API's schemas take it, or null. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  timeZone,
  placeholder,
  dayOnly,
  ...box
}: FieldProps<Values, Output> & Props) {
  const { t } = useTranslation();
  const time = useTime(timeZone);
  const { field, error } = useField({ control, name });
  const [draft, setDraft] = useState<Date | null>(null);
  const read = (text: string) =>
    dayOnly ? fromWallClock(dayjs.utc(text), time.timeZone) : Date.parse(text);
  const chosen = field.value ? read(field.value) : null;
  const choose = (date: Date) =>
    field.onChange(dayOnly ? time.pattern(date.getTime(), 'YYYY-MM-DD') : date.toISOString());
  const describe = dayOnly ? time.day : time.dayTime;

  function open() {
    const sameHourTomorrow = toWallClock(time.now, time.timeZone).add(1, 'day').startOf('hour');
    const start = new Date(chosen ?? fromWallClock(sameHourTomorrow, time.timeZone));
    if (Platform.OS !== 'android') {
      return setDraft(start);
    }
    // Android has a dialog for the day and another for the time.
    const ask = (mode: 'date' | 'time', value: Date, then: (date: Date) => void) =>
      DateTimePickerAndroid.open({
        mode,
        value,
        is24Hour: true,
        timeZoneName: zoneOnPhone(time.timeZone),
        onValueChange: (_, date) => then(date),
      });
    ask('date', start, dayOnly ? choose : day => ask('time', day, choose));
  }

  return (
    <>
      <PickerBox
        {...box}
        error={error}
        icon={CalendarIcon}
        placeholder={placeholder ?? t('kit.form.chooseDate')}
        text={chosen === null ? undefined : describe(chosen)}
        onPress={open}
        onClear={box.required ? undefined : () => field.onChange(null)}
      />
      <Sheet
        visible={draft !== null}
        title={box.label}
        subtitle={draft ? describe(draft.getTime()) : undefined}
        onClose={() => setDraft(null)}
        footer={
          draft && (
            <Button
              grow={1}
              label={t('common.done')}
              onPress={() => {
                choose(draft);
                setDraft(null);
              }}
            />
          )
        }
      >
        {draft && (
          <DateTimePicker
            accessibilityLabel={box.label}
            mode={dayOnly ? 'date' : 'datetime'}
            display="inline"
            themeVariant="light"
            accentColor={colors.brand}
            timeZoneName={zoneOnPhone(time.timeZone)}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
