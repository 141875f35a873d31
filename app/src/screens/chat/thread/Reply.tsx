import type { Message, Tool } from '@keel/core';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AccountabilityCard } from '../../../components/goals/AccountabilityCard';
import { ProposalCard } from '../../../components/goals/ProposalCard';
import { playImpactHaptic } from '../../../components/haptics';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Markdown } from '../../../components/markdown/Markdown';
import { Text } from '../../../components/Text';
import { ReasoningPanel } from '../../../components/tools/ReasoningPanel';
import { ToolOutput } from '../../../components/tools/ToolOutput';
import { usePersona } from '../../../hooks/usePersona';
import { useActiveReply } from '../../../stores/chat/replyStore';
import { layout } from '../../../theme';
import type { OpenMessageSheet } from '../actions/MessageSheets';
import type { RequestAction } from '../useChat';
import { ReplyFailureCard } from './ReplyFailureCard';
import { ReplyProgress } from './ReplyProgress';

const TOOL_NOTES: Partial<Record<Tool, string>> = { web: 'searched the web' };

const TRUNCATION_NOTES = {
  stopped: 'You stopped this reply.',
  length: 'This reply was cut off at its length limit. Ask Keel to continue.',
};

interface ReplyProps {
  message: Message;
  canRequest: boolean;
  onRequest: RequestAction;
  onOpenSheet: OpenMessageSheet;
}

export function Reply({ message, canRequest, onRequest, onOpenSheet }: ReplyProps): ReactElement {
  const persona = usePersona(message.persona);
  const { status, truncation } = message;
  const isSettled = status === 'done' || status === 'failed';
  const toolNote = status === 'done' && TOOL_NOTES[message.tool];

  function handleLongPress(): void {
    playImpactHaptic();
    onOpenSheet('menu', message);
  }

  return (
    <View style={styles.reply}>
      <View style={styles.label}>
        <Icon name={persona.icon} size={14} color="textMuted" />
        <Text variant="label" color="textMuted" style={styles.text}>
          {toolNote ? `${persona.name} · ${toolNote}` : persona.name}
        </Text>
        {isSettled && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Reply options"
            size={18}
            color="textMuted"
            onPress={() => onOpenSheet('menu', message)}
            style={styles.optionsButton}
          />
        )}
      </View>
      <View style={styles.content}>
        {message.tool === 'thinking' && <ReasoningPanel message={message} />}
        {/* Not a control itself, so that a screen reader reaches the links and buttons inside. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={isSettled ? handleLongPress : undefined}
        >
          <ReplyText message={message} />
        </Pressable>
        {status === 'streaming' && <ReplyProgress message={message} />}
        {truncation && <Note icon="cut-outline" text={TRUNCATION_NOTES[truncation]} />}
        <ToolOutput message={message} />
        <ProposalCard message={message} />
        <AccountabilityCard
          message={message}
          isReplyDisabled={!canRequest}
          onMakeSmaller={(goalId, taskId) => onRequest({ type: 'split_task', goalId, taskId })}
        />
        {status === 'failed' && (
          <ReplyFailureCard
            message={message}
            canRetry={canRequest}
            onRetry={() => onRequest({ type: 'regenerate', messageId: message.id })}
          />
        )}
        {message.persona === 'legal_advisor' && (
          <Note
            icon="information-circle-outline"
            text="This is general information, not a substitute for a licensed lawyer."
          />
        )}
      </View>
    </View>
  );
}

/** The only component that renders again for each batch of deltas. */
function ReplyText({ message }: { message: Message }): ReactElement {
  const isStreaming = message.status === 'streaming';
  const streamedText = useActiveReply(message.conversationId, (reply) =>
    isStreaming && reply.messageId === message.id ? reply.text : undefined,
  );
  return <Markdown text={streamedText ?? message.text} isStreaming={isStreaming} />;
}

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { paddingTop: 4 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: layout.touchTarget },
  optionsButton: { alignItems: 'flex-end' },
  content: { gap: 12, marginTop: -8 },
  text: { flex: 1 },
  note: { flexDirection: 'row', gap: 6 },
});
