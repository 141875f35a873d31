import type { Message } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveReply, type ActiveReply } from '../../stores/chat/replyStore';
import { layout } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Markdown } from '../markdown/Markdown';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TOOL_LABELS } from './toolLabels';

/** How long an intense thinking reply took, and its reasoning, collapsed, if the model gave any. */
export function ReasoningPanel({ message }: { message: Message }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const { conversationId, reasoning } = message;
  const selectText = (reply: ActiveReply): string =>
    reply.messageId === message.id ? reply.reasoning : '';
  // While collapsed, neither value changes with each delta.
  const hasStreamedText = useActiveReply(conversationId, (reply) => selectText(reply) !== '');
  const streamedText = useActiveReply(conversationId, (reply) =>
    isExpanded ? selectText(reply) : '',
  );
  if (!reasoning && !hasStreamedText) return null;

  const header = (
    <>
      <Icon name={TOOL_LABELS.thinking.icon} size={16} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.label}>
        {reasoning ? `Thought for ${reasoning.durationSec} s` : 'Reasoning'}
      </Text>
    </>
  );
  if (reasoning?.text === '') return <View style={styles.header}>{header}</View>;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {header}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Card style={styles.reasoning}>
          <Markdown text={reasoning?.text ?? streamedText ?? ''} isStreaming={!reasoning} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    marginBottom: -8,
  },
  label: { flexShrink: 1 },
  reasoning: { marginTop: 8 },
});
