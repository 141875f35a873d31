import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ArtifactViewerScreen } from '../screens/artifactViewer/ArtifactViewerScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { CreditHistoryScreen } from '../screens/credits/CreditHistoryScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { DataExportScreen } from '../screens/dataExport/DataExportScreen';
import { DeleteAccountScreen } from '../screens/deleteAccount/DeleteAccountScreen';
import { GoalDetailScreen } from '../screens/goalDetail/GoalDetailScreen';
import { GoalEditorScreen } from '../screens/goalEditor/GoalEditorScreen';
import { GoalSetupScreen } from '../screens/goalEditor/GoalSetupScreen';
import { MediaViewerScreen } from '../screens/mediaViewer/MediaViewerScreen';
import { TemplateFormScreen } from '../screens/playground/TemplateFormScreen';
import { PromptEditorScreen } from '../screens/promptEditor/PromptEditorScreen';
import { ReminderSettingsScreen } from '../screens/reminderSettings/ReminderSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CodeEntryScreen } from '../screens/signIn/CodeEntryScreen';
import { EmailSignInScreen } from '../screens/signIn/EmailSignInScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { WeeklyReviewScreen } from '../screens/weeklyReview/WeeklyReviewScreen';
import { useSessionStore } from '../stores/sessionStore';
import { useTheme } from '../theme';
import { HomeDrawer } from './HomeDrawer';
import { linking } from './linking';
import type { RootStackParamList } from './routes';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const isGoalSetupPending = useSessionStore((state) => state.isGoalSetupPending);
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          animation: isMotionReduced ? 'none' : undefined,
          // By default, turning the animation off also turns off the swipe back.
          gestureEnabled: Platform.OS === 'ios',
          cardStyle: { flex: 1 },
        }}
      >
        {!isSignedIn && (
          <Stack.Group>
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ animationTypeForReplace: 'pop' }}
            />
            <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </Stack.Group>
        )}
        {isSignedIn && isGoalSetupPending && (
          <Stack.Screen name="GoalSetup" component={GoalSetupScreen} />
        )}
        {isSignedIn && !isGoalSetupPending && (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeDrawer} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
            <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
            <Stack.Screen name="PromptEditor" component={PromptEditorScreen} />
            <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
            <Stack.Screen name="ArtifactViewer" component={ArtifactViewerScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
            <Stack.Screen name="DataExport" component={DataExportScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
