import type { Message, Tool } from '@keel/core';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useActiveReply, type ActiveReply } from '../../../stores/chat/replyStore';
import { useTheme } from '../../../theme';

const WAITING_LABELS: Record<Tool, string> = {
  none: 'Thinking',
  thinking: 'Thinking hard',
  web: 'Searching the web',
  artifact: 'Working on it',
  image: 'Starting your image',
  video: 'Starting your video',
  audio: 'Starting your audio',
};

function getProgressLabel(reply: ActiveReply, tool: Tool): string | undefined {
  if (reply.isReconnecting) return 'Reconnecting';
  if (reply.isStopping) return 'Stopping';
  return reply.text === '' ? WAITING_LABELS[tool] : undefined;
}

/** Says what a streaming reply is waiting for; nothing while its text arrives. */
export function ReplyProgress({ message }: { message: Message }): ReactElement | null {
  const { colors } = useTheme();
  const { conversationId, tool } = message;
  const label = useActiveReply(conversationId, (reply) => getProgressLabel(reply, tool));
  if (!label) return null;
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      <Text role="status" aria-live="polite" variant="small" color="textSecondary">
        {label}
      </Text>
      {(tool === 'thinking' || tool === 'artifact') && (
        <ElapsedTime conversationId={conversationId} />
      )}
    </View>
  );
}

function ElapsedTime({ conversationId }: { conversationId: string }): ReactElement {
  const startTime = useActiveReply(conversationId, (reply) => reply.startTime);
  const [currentTime, setCurrentTime] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);

  const elapsedSec = Math.round((currentTime - (startTime ?? currentTime)) / 1_000);
  return (
    <Text variant="small" color="textMuted">
      {`${elapsedSec} s`}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 24 },
});
