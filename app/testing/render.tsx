import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { AppProviders } from '../src/AppProviders';
import type { RootStackParamList, ScreenProps } from '../src/navigation/routes';

const Stack = createStackNavigator<RootStackParamList>();

const ROUTE_NAMES = Object.keys({
  Home: true,
  Welcome: true,
  EmailSignIn: true,
  CodeEntry: true,
  GoalSetup: true,
  Chat: true,
  GoalDetail: true,
  GoalEditor: true,
  WeeklyReview: true,
  TemplateForm: true,
  PromptEditor: true,
  MediaViewer: true,
  ArtifactViewer: true,
  Credits: true,
  CreditHistory: true,
  Settings: true,
  ReminderSettings: true,
  DataExport: true,
  DeleteAccount: true,
} satisfies Record<keyof RootStackParamList, true>) as (keyof RootStackParamList)[];

const EmptyScreen = () => null;

/** Renders `Screen` as the route `name`, on top of Home. Every other route is empty. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  Screen: ComponentType<ScreenProps<Name>>,
  params?: RootStackParamList[Name],
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const routes = name === 'Home' ? [{ name }] : [{ name: 'Home' }, { name, params }];
  await renderAsync(
    <AppProviders>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          {ROUTE_NAMES.map((routeName) => (
            <Stack.Screen
              key={routeName}
              name={routeName}
              component={routeName === name ? (Screen as ComponentType) : EmptyScreen}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { navigation };
}

/** Renders a component, or a drawer screen, as the content of Home. */
export function renderElement(element: ReactElement) {
  return renderScreen('Home', () => element);
}
