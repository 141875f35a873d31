import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { DatePickerSheet } from '../components/goals/DatePickerSheet';
import { parseTimeOfDay } from '../formatting/dates';
import { useTheme } from '../theme';
import type { DatePickerProps } from './datePicker';

// The native pickers work in local time, so both directions use local fields and never UTC.
const VALUE_FORMATS = {
  date: {
    parse: (date: string) => parseISO(`${date}T12:00`),
    serialize: (value: Date) => format(value, 'yyyy-MM-dd'),
  },
  time: { parse: parseTimeOfDay, serialize: (value: Date) => format(value, 'HH:mm') },
};

export function PhoneDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

/** Uses the imperative API: the component would reopen its dialog whenever a callback changes. */
function AndroidDatePicker({ mode, initialValue, onConfirm, onCancel }: DatePickerProps): null {
  const { parse, serialize } = VALUE_FORMATS[mode];
  const confirmValue = useEffectEvent((value: Date) => onConfirm(serialize(value)));
  const cancel = useEffectEvent(() => onCancel());
  const getInitialDate = useEffectEvent(() => parse(initialValue));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The inline picker reports every turn of a wheel, so the value is a draft until it is confirmed. */
function IosDatePicker({ mode, initialValue, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { parse, serialize } = VALUE_FORMATS[mode];
  const [draftValue, setDraftValue] = useState(() => parse(initialValue));

  return (
    <DatePickerSheet
      mode={mode}
      onConfirm={() => onConfirm(serialize(draftValue))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        themeVariant={scheme}
        accentColor={colors.accentText}
        onValueChange={(_event, value) => setDraftValue(value)}
      />
    </DatePickerSheet>
  );
}
