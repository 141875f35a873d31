import type { GoalStatus, Message } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppConfig } from '../../api/account';
import { formatCount } from '../../formatting/counts';
import type { GoalSummary } from '../../stores/goals/goalHooks';
import { createThemedStyles, toneColors, type Tone } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { AccountabilityEntry, type SplitTaskProps } from './accountability/AccountabilityEntry';
import { useGoalSummariesById } from './accountability/useGoalSummariesById';

const INITIAL_ENTRY_COUNT = 3;

interface AccountabilityCardProps extends SplitTaskProps {
  message: Pick<Message, 'driftingGoals' | 'createdAt'>;
}

/** Shows the goals that `message` raised, in their current state. Deleted goals are omitted. */
export function AccountabilityCard({
  message,
  ...props
}: AccountabilityCardProps): ReactElement | null {
  const styles = useStyles();
  const summaries = useGoalSummariesById(message.driftingGoals.map(({ goalId }) => goalId));
  const [isExpanded, setIsExpanded] = useState(false);
  if (summaries.length === 0) return null;

  const visibleSummaries = isExpanded ? summaries : summaries.slice(0, INITIAL_ENTRY_COUNT);
  const hiddenCount = summaries.length - visibleSummaries.length;
  const { label, icon, tone } = getHeading(summaries);
  const color = toneColors[tone].foreground;

  return (
    <Card tone={tone} role="group" aria-label="Goal check-in">
      <View style={styles.heading}>
        <Icon name={icon} size={18} color={color} />
        <Text
          variant="small"
          weight="medium"
          color={color}
          aria-live="polite"
          style={styles.headingText}
        >
          {label}
        </Text>
      </View>
      {visibleSummaries.map((summary, index) => (
        <View key={summary.goal.id} style={index > 0 && styles.followingEntry}>
          <AccountabilityEntry {...props} summary={summary} raisedAt={message.createdAt} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more goal')}`}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
          style={styles.footer}
        />
      )}
      {summaries.some(canRequestSteps) && <PriceNote />}
    </Card>
  );
}

function PriceNote(): ReactElement | null {
  const styles = useStyles();
  const price = useAppConfig().data?.creditCosts.text;
  if (price === undefined) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.footer}>
      {`Asking Keel for steps uses ${formatCount(price, 'credit')}.`}
    </Text>
  );
}

function canRequestSteps({ driftReason, nextTask, taskCount }: GoalSummary): boolean {
  return driftReason !== null && (nextTask !== undefined || taskCount === 0);
}

function getHeading(summaries: readonly GoalSummary[]): {
  label: string;
  icon: IconName;
  tone: Tone;
} {
  const hasStatus = (status: GoalStatus): boolean =>
    summaries.some(({ goal }) => goal.status === status);
  if (summaries.some(({ driftReason }) => driftReason)) {
    return { label: 'You’re drifting', icon: 'compass-outline', tone: 'accent' };
  }
  if (hasStatus('active'))
    return { label: 'Back on track', icon: 'trending-up-outline', tone: 'success' };
  if (hasStatus('done')) return { label: 'Finished', icon: 'trophy-outline', tone: 'success' };
  return { label: 'Plan changed', icon: 'pause-outline', tone: 'neutral' };
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headingText: { flex: 1 },
  followingEntry: { marginTop: 16, paddingTop: 4, borderTopWidth: 1, borderColor: colors.border },
  footer: { marginTop: 10 },
}));
