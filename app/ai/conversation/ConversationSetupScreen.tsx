import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { z } from 'zod';

import { useDiscardGuard } from '@/app/ai/useDiscardGuard';
import type { ScreenProps } from '@/app/navigation/routes';
import { LanguageField } from '@/components/pickers/LanguageField';
import { LevelPicker } from '@/components/pickers/LevelPicker';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { scenarioSchema } from '@/domain/ai/contracts';
import { MAX_SCENARIO_LENGTH } from '@/domain/ai/limits';
import { DEFAULT_SCENARIO_ID, type ScenarioId } from '@/domain/ai/scenarios';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';

import { ScenarioGrid } from './ScenarioGrid';

const ownScenarioSchema = z.object({ description: scenarioSchema });

export function ConversationSetupScreen({ navigation }: ScreenProps<'ConversationSetup'>): ReactElement {
  const { t } = useI18n();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const [lang, setLang] = useState(profile.targetLang);
  const [level, setLevel] = useState(profile.level);
  const [scenarioId, setScenarioId] = useState<ScenarioId | null>(DEFAULT_SCENARIO_ID);
  const ownScenarioForm = useForm({
    resolver: zodResolver(ownScenarioSchema),
    defaultValues: { description: '' },
  });
  const disableDiscardGuard = useDiscardGuard(scenarioId === null && ownScenarioForm.formState.isDirty);

  function openConversation(scenario: string): void {
    disableDiscardGuard();
    navigation.replace('Conversation', { lang, level, scenario });
  }

  function startConversation(): void {
    if (scenarioId) openConversation(scenarioId);
    else void ownScenarioForm.handleSubmit(({ description }) => openConversation(description))();
  }

  return (
    <Screen
      testID="conversation-setup-screen"
      title={t('ai.conversation.title')}
      scrollRef={scrollRef}
      footer={
        <>
          {scenarioId === null && (
            <FormTextField
              control={ownScenarioForm.control}
              name="description"
              label={t('ai.conversation.ownScenarioLabel')}
              placeholder={t('ai.conversation.ownScenarioPlaceholder')}
              errorMessages={{ too_long: t('courseEditor.tooLong', { limit: MAX_SCENARIO_LENGTH }) }}
              // The field would otherwise cover the selected tile, which is the last.
              onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
              autoFocus
              returnKeyType="go"
              onSubmitEditing={startConversation}
            />
          )}
          <Button
            testID="start-conversation"
            label={t('ai.conversation.start')}
            onPress={startConversation}
          />
        </>
      }
    >
      {!isOnline && <OfflineBanner message={t('ai.offline.message')} />}
      <LanguageField label={t('ai.conversation.language')} value={lang} onChange={setLang} />
      <FieldFrame label={t('common.level')}>
        <LevelPicker variant="compact" value={level} onChange={setLevel} />
      </FieldFrame>
      <FieldFrame label={t('ai.conversation.scenario')}>
        <ScenarioGrid value={scenarioId} onChange={setScenarioId} />
      </FieldFrame>
    </Screen>
  );
}
