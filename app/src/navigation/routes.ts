import type { MediaAsset, PersonaKey, ToolRequest } from '@keel/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type DrawerParamList = {
  Chats: undefined;
  Today: undefined;
  Goals: undefined;
  Playground: undefined;
  Library: undefined;
  Memory: undefined;
};

/** Initial state of a chat that has no message yet. */
export interface NewChatParams {
  goalId?: string;
  persona?: PersonaKey;
  text?: string;
  toolRequest?: ToolRequest;
}

export type RootStackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  CodeEntry: { email: string };
  GoalSetup: undefined;
  Home: NavigatorScreenParams<DrawerParamList> | undefined;
  Chat: { conversationId: string } | NewChatParams | undefined;
  GoalDetail: { goalId: string };
  /** Creates a goal when `goalId` is absent. */
  GoalEditor: { goalId?: string } | undefined;
  WeeklyReview: undefined;
  TemplateForm: { templateId: string };
  /** Creates a prompt when `promptId` is absent. */
  PromptEditor: { promptId?: string } | undefined;
  MediaViewer: { asset: MediaAsset };
  ArtifactViewer: { artifactId: string };
  Credits: undefined;
  CreditHistory: undefined;
  Settings: undefined;
  ReminderSettings: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
