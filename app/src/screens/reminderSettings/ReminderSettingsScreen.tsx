import { DRIFT_DAY_COUNT, REMINDER_TIMES, type ReminderKind } from '@keel/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { formatTimeOfDay } from '../../formatting/dates';
import { setReminderKindEnabled, useReminderStore } from '../../reminders/reminderStore';
import { layout } from '../../theme';
import { PermissionCard } from './PermissionCard';

const REMINDER_ROWS: { kind: ReminderKind; icon: IconName; title: string; subtitle: string }[] = [
  {
    kind: 'task',
    icon: 'alarm-outline',
    title: 'Task reminders',
    subtitle: 'At the time you set on a task',
  },
  {
    kind: 'morning_summary',
    icon: 'sunny-outline',
    title: 'Morning summary',
    subtitle: `At ${formatTimeOfDay(REMINDER_TIMES.morningSummary)} when something is due`,
  },
  {
    kind: 'drift',
    icon: 'compass-outline',
    title: 'Drifting goals',
    subtitle: `After ${DRIFT_DAY_COUNT} idle days or a missed target`,
  },
  {
    kind: 'weekly_review',
    icon: 'calendar-outline',
    title: 'Weekly review',
    subtitle: `Sundays at ${formatTimeOfDay(REMINDER_TIMES.weeklyReview)}`,
  },
];

export function ReminderSettingsScreen(): ReactElement {
  const permission = useReminderStore((state) => state.permission);
  const disabledKinds = useReminderStore((state) => state.settings.disabledKinds);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <ScreenTitle title="Reminders" subtitle="Choose when Keel checks in with you." />
        {permission && permission !== 'granted' && <PermissionCard permission={permission} />}
        {REMINDER_ROWS.map(({ kind, ...row }) => (
          <SwitchRow
            key={kind}
            {...row}
            hasDivider
            value={!disabledKinds.includes(kind)}
            onChange={(isEnabled) => setReminderKindEnabled(kind, isEnabled)}
          />
        ))}
        <Text variant="small" color="textMuted" style={styles.footnote}>
          These choices apply to this phone. Reminders arrive even when you’re offline.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingBottom: 24 },
  footnote: { marginTop: 16 },
});
