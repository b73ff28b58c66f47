import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AssistantScreen } from '@/app/ai/assistant/AssistantScreen';
import { ConversationScreen } from '@/app/ai/conversation/ConversationScreen';
import { ConversationSetupScreen } from '@/app/ai/conversation/ConversationSetupScreen';
import { GenerateCardsScreen } from '@/app/ai/generateCards/GenerateCardsScreen';
import { TranslatorScreen } from '@/app/ai/translator/TranslatorScreen';
import { BacklogPlanScreen } from '@/app/backlogPlan/BacklogPlanScreen';
import { CardBrowserScreen } from '@/app/cardBrowser/CardBrowserScreen';
import { CourseDetailScreen } from '@/app/catalog/CourseDetailScreen';
import { CourseEditorScreen } from '@/app/courseEditor/CourseEditorScreen';
import { DeleteAccountScreen } from '@/app/deleteAccount/DeleteAccountScreen';
import { ImportScreen } from '@/app/import/ImportScreen';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { RestoreScreen } from '@/app/onboarding/RestoreScreen';
import { PasskeysScreen } from '@/app/passkeys/PasskeysScreen';
import { AccessCodeScreen } from '@/app/paywall/AccessCodeScreen';
import { LegalDocumentScreen } from '@/app/paywall/LegalDocumentScreen';
import { PaywallScreen } from '@/app/paywall/PaywallScreen';
import { RemindersScreen } from '@/app/reminders/RemindersScreen';
import { CreditsScreen } from '@/app/settings/CreditsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { StorageScreen } from '@/app/settings/StorageScreen';
import { StatisticsScreen } from '@/app/statistics/StatisticsScreen';
import { StudyScreen } from '@/app/study/StudyScreen';
import { useUserData } from '@/hooks/useUserData';

import { renderScreenLayout } from './ScreenErrorBoundary';
import { getModalOptions, Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  const hasProfile = useUserData((state) => state.profile !== null);
  const isOnboarded = useUserData((state) => Boolean(state.profile?.onboardedAt));
  const modalOptions = getModalOptions(useReducedMotion());

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      {!hasProfile && <Stack.Screen name="Restore" component={RestoreScreen} />}
      {hasProfile && !isOnboarded && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {isOnboarded && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
          <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
          <Stack.Screen name="CardBrowser" component={CardBrowserScreen} />
          <Stack.Screen name="Study" component={StudyScreen} options={modalOptions} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={modalOptions} />
          <Stack.Screen name="AccessCode" component={AccessCodeScreen} />
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
          <Stack.Screen name="ConversationSetup" component={ConversationSetupScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Translator" component={TranslatorScreen} />
          <Stack.Screen name="Assistant" component={AssistantScreen} />
          <Stack.Screen name="GenerateCards" component={GenerateCardsScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Statistics" component={StatisticsScreen} />
          <Stack.Screen name="BacklogPlan" component={BacklogPlanScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
