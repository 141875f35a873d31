import type { Message } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { MessageAttachments } from '../../../components/tools/attachments/MessageAttachments';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radii } from '../../../theme';
import type { OpenMessageSheet } from '../actions/MessageSheets';

const MAX_FULL_LENGTH = 1_000;
const MAX_FULL_LINE_COUNT = 20;
const COLLAPSED_LINE_COUNT = 8;

interface UserMessageProps {
  message: Message;
  onOpenSheet: OpenMessageSheet;
}

/** A long message lays out only its start, and opens whole in a sheet. */
export function UserMessage({ message, onOpenSheet }: UserMessageProps): ReactElement {
  const styles = useStyles();
  const { text } = message;
  const isCollapsed =
    text.length > MAX_FULL_LENGTH || text.split('\n').length > MAX_FULL_LINE_COUNT;
  return (
    <View style={styles.message}>
      <MessageAttachments message={message} />
      {text !== '' && (
        <Touchable
          onPress={isCollapsed ? () => onOpenSheet('select', message) : undefined}
          onLongPress={() => onOpenSheet('menu', message)}
          style={styles.bubble}
        >
          <Text color="inverseText" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
            {text.slice(0, MAX_FULL_LENGTH)}
          </Text>
          {isCollapsed && (
            <Text variant="label" color="inverseText" style={styles.expandLabel}>
              Show all
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { alignItems: 'flex-end', gap: 8, paddingTop: 18 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.bubble,
    borderBottomRightRadius: radii.bubbleTail,
    backgroundColor: colors.inverseBackground,
  },
  expandLabel: { paddingTop: 8, textDecorationLine: 'underline' },
}));
