import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MemoryScreen } from '../screens/memory/MemoryScreen';
import { PlaygroundScreen } from '../screens/playground/PlaygroundScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { layout, useTheme } from '../theme';
import { DrawerContent } from './DrawerContent';
import type { DrawerParamList } from './routes';
import { useNotificationTaps } from './useNotificationTaps';

const Drawer = createDrawerNavigator<DrawerParamList>();

export function HomeDrawer(): ReactElement {
  const { colors } = useTheme();
  useNotificationTaps();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        drawerType: 'front',
        drawerStyle: {
          width: layout.drawerWidth,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      <Drawer.Screen name="Chats" component={ChatsScreen} />
      <Drawer.Screen name="Today" component={TodayScreen} />
      <Drawer.Screen name="Goals" component={GoalsScreen} />
      <Drawer.Screen name="Playground" component={PlaygroundScreen} />
      <Drawer.Screen name="Library" component={LibraryScreen} />
      <Drawer.Screen name="Memory" component={MemoryScreen} />
    </Drawer.Navigator>
  );
}
