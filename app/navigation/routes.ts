import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CardReference } from '@/domain/card';
import type { Level } from '@/domain/level';

export type PaywallTrigger = 'locked_course' | 'ai_quota' | 'expired_access' | 'settings';

export type TabParamList = {
  Home: undefined;
  Catalog: undefined;
  MyCourses: undefined;
  AiHub: undefined;
};

export type RootStackParamList = {
  // Signed out
  Welcome: undefined;
  CodeSignIn: { channel: 'email' | 'phone'; email?: string };
  PasskeySignIn: undefined;

  // Signed out or in
  LegalDocument: { document: 'terms' | 'privacy' };

  // Signed in, before the main screens
  Restore: undefined;
  Onboarding: undefined;

  // Main screens
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Study: { courseId?: string; includeDueLaterToday?: boolean } | undefined;
  CourseEditor: { courseId?: string } | undefined;
  CardBrowser: { courseId: string; initialQuery?: string };
  Import: { courseId?: string } | undefined;
  CourseDetail: { courseId: string };
  Paywall: { trigger: PaywallTrigger; courseId?: string; initialPlan?: 'course' };
  AccessCode: undefined;
  ConversationSetup: undefined;
  Conversation: { lang: string; level: Level; scenario: string; threadId?: string };
  Translator: undefined;
  Assistant: { threadId?: string; card?: CardReference } | undefined;
  GenerateCards: { courseId?: string; lang?: string } | undefined;
  Settings: undefined;
  Reminders: undefined;
  Statistics: { courseId?: string } | undefined;
  BacklogPlan: undefined;
  Storage: undefined;
  Credits: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
