import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '../../components/FloatingButton';
import { TodaySummaryCard } from '../../components/goals/TodaySummaryCard';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { layout } from '../../theme';
import { ConversationList } from './ConversationList';

export function ChatsScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen navigationButton="menu">
      <View style={styles.heading}>
        <ScreenTitle title="Chats" />
        <SearchField label="Search chats" value={searchText} onChangeText={setSearchText} />
      </View>
      <ConversationList
        searchText={searchText}
        includesPrivate
        header={
          <View style={styles.summary}>
            <TodaySummaryCard />
          </View>
        }
      />
      <FloatingButton
        label="New chat"
        icon="create-outline"
        onPress={() => navigation.navigate('Chat')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: layout.gutter, paddingBottom: 8 },
  summary: { paddingTop: 8 },
});
