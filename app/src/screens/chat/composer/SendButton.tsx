import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { showErrorToast } from '../../../components/toastStore';
import { Touchable } from '../../../components/Touchable';
import { useActiveReply } from '../../../stores/chat/replyStore';
import { stopReply } from '../../../stores/chat/stopReply';
import { createThemedStyles, radii } from '../../../theme';

interface SendButtonProps {
  conversationId: string;
  canSend: boolean;
  onSend: () => void;
}

/** Send, which turns into Stop while a reply that can be stopped is active. */
export function SendButton({ conversationId, canSend, onSend }: SendButtonProps): ReactElement {
  const styles = useStyles();
  const isStop = useActiveReply(conversationId, (reply) => reply.canStop);
  const isStopping = useActiveReply(conversationId, (reply) => reply.isStopping);
  const isEnabled = isStop ? !isStopping : canSend;
  return (
    <Touchable
      aria-label={isStop ? 'Stop' : 'Send'}
      disabled={!isEnabled}
      onPress={isStop ? () => void stopReply(conversationId).catch(showErrorToast) : onSend}
      style={styles.target}
    >
      <View style={[styles.circle, isEnabled && styles.enabled]}>
        <Icon
          name={isStop ? 'stop' : 'arrow-up'}
          size={isStop ? 16 : 20}
          color={isEnabled ? 'inverseText' : 'textMuted'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  enabled: { backgroundColor: colors.inverseBackground },
}));
