import type { PersonaKey } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatTimestamp } from '../../formatting/dates';
import { usePersona } from '../../hooks/usePersona';
import { formatTimeLeft } from '../../stores/chat/privateExpiry';
import { useActiveReply } from '../../stores/chat/replyStore';
import { useNow } from '../../stores/goals/clock';
import type { Tone } from '../../theme';
import type { ConversationSummary } from './conversationRows';

const PERSONA_TONES: Partial<Record<PersonaKey, Tone>> = {
  companion: 'success',
  brutally_honest: 'accent',
};

interface ConversationRowProps {
  conversation: ConversationSummary;
  onOpenMenu: (conversation: ConversationSummary) => void;
}

export function ConversationRow({ conversation, onOpenMenu }: ConversationRowProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const persona = usePersona(conversation.persona);
  const isReplying = useActiveReply(conversation.id, () => true);
  const { id, title, preview, expiresAt, lastMessageAt } = conversation;
  const summary = expiresAt ? formatTimeLeft(expiresAt, now) : preview || persona.name;
  return (
    <ListRow
      title={title}
      subtitle={isReplying ? 'Replying…' : summary}
      numberOfLines={1}
      leading={<IconTile icon={persona.icon} tone={PERSONA_TONES[conversation.persona]} />}
      trailing={
        conversation.private ? (
          <Badge label="Private" icon="lock-closed" />
        ) : (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatTimestamp(lastMessageAt, now)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      onLongPress={() => onOpenMenu(conversation)}
    />
  );
}
