import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../formatting/dates';
import { getServices } from '../../services/services';
import { useToday } from '../../stores/goals/clock';
import { Chip } from '../Chip';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import type { DateShortcut } from './dateShortcuts';

interface DateFieldProps {
  label: string;
  value: string | null;
  onChange: (date: string | null) => void;
  getShortcuts: (today: string) => DateShortcut[];
  /** Removes the "No date" choice. */
  isRequired?: boolean;
  error?: string;
}

/** Chooses a calendar date from shortcuts or with the system's picker. */
export function DateField({
  label,
  value,
  onChange,
  getShortcuts,
  isRequired = false,
  error,
}: DateFieldProps): ReactElement {
  const { DatePicker } = getServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shortcuts = getShortcuts(today);
  const isCustomDate = value !== null && shortcuts.every(({ date }) => date !== value);

  function selectDate(date: string | null): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <Text variant="label" color="textSecondary">
        {value === null || isCustomDate ? label : `${label} · ${formatShortDate(value, today)}`}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={isCustomDate ? formatShortDate(value, today) : 'Pick a date'}
          isSelected={isCustomDate}
          onPress={openPicker}
        />
        {!isRequired && (
          <Chip label="No date" isSelected={value === null} onPress={() => selectDate(null)} />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          initialValue={value ?? today}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
