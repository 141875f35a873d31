import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { NewChatParams } from '../../navigation/routes';
import { layout } from '../../theme';
import { Button } from '../Button';

/** Opens a new chat. Render it below a screen's list. */
export function DiscussButton({ chatParams }: { chatParams: NewChatParams }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Discuss with assistant"
      icon="chatbubble-outline"
      variant="inverse"
      onPress={() => navigation.navigate('Chat', chatParams)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: layout.gutter, marginTop: 8, marginBottom: 16 },
});
