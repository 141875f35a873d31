import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TodoList } from '../../components/goals/TodoList';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Tabs } from '../../components/Tabs';
import { MediaGrid } from '../../components/tools/media/MediaGrid';
import { layout } from '../../theme';
import { ConversationList } from '../chats/ConversationList';
import { PromptList } from './PromptList';

const TABS = [
  { value: 'chats', label: 'Chats' },
  { value: 'image', label: 'Images' },
  { value: 'video', label: 'Videos' },
  { value: 'audio', label: 'Audio' },
  { value: 'prompts', label: 'Prompts' },
  { value: 'todos', label: 'To-dos' },
] as const;

type LibraryTab = (typeof TABS)[number]['value'];

export function LibraryScreen(): ReactElement {
  const [tab, setTab] = useState<LibraryTab>('chats');
  return (
    <Screen navigationButton="menu">
      <View style={styles.header}>
        <ScreenTitle title="Library" />
        <Tabs options={TABS} value={tab} onChange={setTab} />
      </View>
      <TabContent key={tab} tab={tab} />
    </Screen>
  );
}

function TabContent({ tab }: { tab: LibraryTab }): ReactElement {
  switch (tab) {
    case 'chats':
      return <ConversationList includesPrivate={false} />;
    case 'todos':
      return <TodoList />;
    case 'prompts':
      return <PromptList />;
    default:
      return <MediaGrid kind={tab} />;
  }
}

const styles = StyleSheet.create({ header: { paddingHorizontal: layout.gutter } });
