import { getDayOfMonth, getDayOfWeek, type Recurrence } from '@keel/core';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../Chip';
import { ListRow } from '../../ListRow';
import { MenuSheet, type MenuItem } from '../../MenuSheet';
import { DAY_NAMES, DAYS_FROM_MONDAY, formatRecurrence } from './taskText';

interface RecurrenceFieldProps {
  value: Recurrence | null;
  /** The date from which a weekly or monthly recurrence takes its day. */
  startDate: string;
  onChange: (recurrence: Recurrence | null) => void;
}

export function RecurrenceField({
  value,
  startDate,
  onChange,
}: RecurrenceFieldProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function buildMenuItem(recurrence: Recurrence, label = formatRecurrence(recurrence)): MenuItem {
    return {
      label,
      icon: 'repeat-outline',
      isSelected: value?.frequency === recurrence.frequency,
      onPress: () => onChange(recurrence),
    };
  }

  const daysOfWeek = value?.frequency === 'weekly' ? value.daysOfWeek : [getDayOfWeek(startDate)];
  const menuItems: MenuItem[] = [
    buildMenuItem({ frequency: 'daily' }),
    buildMenuItem({ frequency: 'weekdays' }),
    buildMenuItem({ frequency: 'weekly', daysOfWeek }, 'Chosen days of the week'),
    buildMenuItem({ frequency: 'monthly', dayOfMonth: getDayOfMonth(startDate) }),
    {
      label: value ? 'End the series' : 'Never',
      description: value ? 'This task stays, and no more follow' : undefined,
      icon: 'stop-circle-outline',
      isSelected: value === null,
      onPress: () => onChange(null),
    },
  ];

  function toggleDay(day: number): void {
    const toggledDays = xor(daysOfWeek, [day]).sort();
    if (toggledDays.length > 0) onChange({ frequency: 'weekly', daysOfWeek: toggledDays });
  }

  return (
    <View>
      <ListRow
        icon="repeat-outline"
        title="Repeat"
        value={value ? formatRecurrence(value) : 'Never'}
        hasChevron
        onPress={() => setIsMenuOpen(true)}
      />
      {value?.frequency === 'weekly' && (
        <View role="group" aria-label="Days of the week" style={styles.days}>
          {DAYS_FROM_MONDAY.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={DAY_NAMES[day]?.charAt(0) ?? ''}
              aria-label={DAY_NAMES[day]}
              hasFixedWidth
              style={styles.day}
              isSelected={daysOfWeek.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </View>
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Repeat"
        items={menuItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit on the narrowest phone only by extending into the gutter.
  days: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -12 },
  day: { flex: 1, maxWidth: 50, paddingHorizontal: 3 },
});
