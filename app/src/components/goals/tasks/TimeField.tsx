import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatTimeOfDay } from '../../../formatting/dates';
import { getServices } from '../../../services/services';
import { IconButton } from '../../IconButton';
import { ListRow } from '../../ListRow';

const DEFAULT_TIME = '09:00';

interface TimeFieldProps {
  value: string | null;
  onChange: (timeOfDay: string | null) => void;
}

export function TimeField({ value, onChange }: TimeFieldProps): ReactElement {
  const { DatePicker } = getServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTime(timeOfDay: string | null): void {
    setIsPickerOpen(false);
    onChange(timeOfDay);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <View style={styles.row}>
        <ListRow
          icon="time-outline"
          title="Time"
          value={value ? formatTimeOfDay(value) : 'Any time'}
          hasChevron={!value}
          onPress={openPicker}
          style={styles.value}
        />
        {!!value && (
          <IconButton
            icon="close-circle"
            label="Remove time"
            size={20}
            color="textMuted"
            onPress={() => selectTime(null)}
            style={styles.removeButton}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode="time"
          initialValue={value ?? DEFAULT_TIME}
          onConfirm={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  removeButton: { marginRight: -13 },
});
