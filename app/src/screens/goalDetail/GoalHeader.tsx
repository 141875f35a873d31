import { getProgressSeries } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CollapseToggle } from '../../components/goals/tasks/CollapseToggle';
import { useGoalStatus } from '../../components/goals/useGoalStatus';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/counts';
import { formatShortDate } from '../../formatting/dates';
import { useTimeZone, useToday } from '../../stores/goals/clock';
import type { GoalSummary } from '../../stores/goals/goalHooks';
import { describeOutlook } from './outlookText';
import { ProgressChart } from './ProgressChart';

/** Beyond these lengths the title uses a smaller size, and the reason starts collapsed. */
const LONG_TITLE_LENGTH = 48;
const LONG_REASON_LENGTH = 200;

interface GoalHeaderProps {
  summary: GoalSummary;
  onFinish: () => void;
}

export function GoalHeader({ summary, onFinish }: GoalHeaderProps): ReactElement {
  const { goal, progress, taskCount, completedTasks, openTasks } = summary;
  const today = useToday();
  const timeZone = useTimeZone();
  const { badge, progressColor, forecast } = useGoalStatus(summary);
  const series = getProgressSeries({ ...summary, createdAt: goal.createdAt, today, timeZone });
  const outlook = describeOutlook(summary, forecast, today);
  const isActive = goal.status === 'active';

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={goal.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.5}
      >
        {goal.title}
      </Text>
      {!!goal.reason && <GoalReason reason={goal.reason} />}
      <View style={styles.badges}>
        <Badge {...badge} />
        {!!goal.targetDate && (
          <Badge icon="calendar-outline" label={formatShortDate(goal.targetDate, today)} />
        )}
      </View>
      <Card style={styles.card}>
        <View accessible style={styles.figures}>
          <Text variant="title">{`${progress}%`}</Text>
          <Text variant="small" color="textSecondary">
            {taskCount === 0
              ? 'No tasks yet'
              : `${completedTasks.length.toLocaleString('en-US')} of ${formatCount(taskCount, 'task')}`}
          </Text>
        </View>
        {taskCount > 0 && (
          <ProgressChart
            color={progressColor}
            data={{
              series,
              lastDate: isActive ? today : (series.at(-1)?.date ?? today),
              lastLabel: isActive ? 'Today' : 'End',
              targetDate: goal.targetDate,
              finishDate: forecast?.finishDate ?? null,
            }}
          />
        )}
        {!!outlook && (
          <Text variant="small" color="textSecondary">
            {outlook}
          </Text>
        )}
        {isActive && taskCount > 0 && openTasks.length === 0 && (
          <Button
            label="Finish goal"
            icon="trophy-outline"
            size="small"
            onPress={onFinish}
            style={styles.finishButton}
          />
        )}
      </Card>
      <SectionLabel>Tasks</SectionLabel>
    </View>
  );
}

function GoalReason({ reason }: { reason: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = reason.length > LONG_REASON_LENGTH;
  return (
    <View style={styles.reason}>
      <Text
        variant="small"
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? 3 : undefined}
      >
        {reason}
      </Text>
      {isLong && (
        <View style={styles.reasonToggle}>
          <CollapseToggle
            label={isExpanded ? 'Show less' : 'Show more'}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4 },
  reason: { paddingTop: 4 },
  reasonToggle: { alignSelf: 'flex-start', marginBottom: -8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8 },
  card: { gap: 4, marginTop: 14 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  finishButton: { marginTop: 8 },
});
