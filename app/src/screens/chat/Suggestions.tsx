import type { Goal } from '@keel/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDraftText } from '../../stores/chat/draftStore';
import { useGoal, useGoalSummaries } from '../../stores/goals/goalHooks';
import { layout } from '../../theme';

interface Suggestion {
  icon: IconName;
  label: string;
  /** Fills the composer. */
  text: string;
}

const GENERAL_SUGGESTIONS: Suggestion[] = [
  { icon: 'flame-outline', label: 'Poke holes in an idea', text: 'Poke holes in this idea: ' },
  {
    icon: 'list-outline',
    label: 'Turn my notes into a plan',
    text: 'Turn these notes into a plan: ',
  },
];

const NO_GOAL_SUGGESTION: Suggestion = {
  icon: 'flag-outline',
  label: 'Help me set a goal',
  text: 'Help me set a goal. What I want is ',
};

function suggestNextStep({ title }: Goal): Suggestion {
  return {
    icon: 'flag-outline',
    label: `Get “${title}” moving`,
    text: `Help me get “${title}” moving. What should I do next?`,
  };
}

function suggestForAttachedGoal(goal: Goal): Suggestion[] {
  return [
    { ...suggestNextStep(goal), label: 'What should I do next?' },
    {
      icon: 'flame-outline',
      label: 'Is my plan realistic?',
      text: `Is my plan for “${goal.title}” realistic? Tell me what’s missing.`,
    },
    {
      icon: 'list-outline',
      label: 'Break it into steps',
      text: `Turn “${goal.title}” into a plan with dated steps.`,
    },
  ];
}

interface SuggestionsProps {
  conversationId: string;
  goalId: string | null;
  isPrivate: boolean;
  onSelect: (text: string) => void;
}

/** The area below the composer of an empty chat. A suggestion keeps what is already typed. */
export function Suggestions({
  conversationId,
  goalId,
  isPrivate,
  onSelect,
}: SuggestionsProps): ReactElement {
  const draftText = useDraftText(conversationId);
  const attachedGoal = useGoal(goalId);
  const summaries = useGoalSummaries('active');
  const urgentGoal = (summaries.find(({ driftReason }) => driftReason) ?? summaries[0])?.goal;

  function getSuggestions(): Suggestion[] {
    if (attachedGoal) return suggestForAttachedGoal(attachedGoal);
    if (isPrivate) return GENERAL_SUGGESTIONS;
    return [urgentGoal ? suggestNextStep(urgentGoal) : NO_GOAL_SUGGESTION, ...GENERAL_SUGGESTIONS];
  }

  const suggestions = getSuggestions();
  const isDraftSuggested = suggestions.some(({ text }) => text === draftText);
  const typedText = isDraftSuggested ? '' : draftText;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.area}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ icon, label, text }) => (
        <Touchable
          key={label}
          onPress={() => onSelect(typedText ? `${text.trim()}\n\n${typedText}` : text)}
          style={styles.row}
        >
          <Icon name={icon} size={18} color="textSecondary" />
          <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The high shrink factor leaves the space above the keyboard to the intro and the composer.
  area: { flexGrow: 1.5, flexShrink: 100 },
  content: { paddingHorizontal: layout.gutter + 16, paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  label: { flex: 1 },
});
