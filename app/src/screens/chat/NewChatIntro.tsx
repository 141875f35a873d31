import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { layout } from '../../theme';

export function NewChatIntro({ isPrivate }: { isPrivate: boolean }): ReactElement {
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      {isPrivate ? (
        <>
          <IconTile icon="lock-closed-outline" size={64} />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            Off the record
          </Text>
          <Text variant="small" color="textSecondary" align="center" style={styles.explanation}>
            Keel won’t use or add to your memory here. This chat stays out of search and your
            Library, and is deleted 24 hours after the last message.
          </Text>
        </>
      ) : (
        <>
          <Wordmark />
          <Text role="heading" variant="heading" weight="regular" align="center">
            What are we working on?
          </Text>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: layout.gutter,
    paddingBottom: 24,
  },
  title: { marginTop: 8 },
  explanation: { maxWidth: 320 },
});
