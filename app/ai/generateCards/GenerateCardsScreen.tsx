import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RequestNotice } from '@/app/ai/RequestNotice';
import { useAiRequest } from '@/app/ai/useAiRequest';
import { useDiscardGuard } from '@/app/ai/useDiscardGuard';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { type CardSource, cardSourceSchema } from '@/domain/ai/contracts';
import type { CardText } from '@/domain/card';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useUserCourse } from '@/hooks/useUserCourse';

import { CardReviewStep } from './CardReviewStep';
import { CardSourceFields } from './CardSourceFields';

export function GenerateCardsScreen({ route, navigation }: ScreenProps<'GenerateCards'>): ReactElement {
  const { t } = useI18n();
  const { aiStores } = useUserStores();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const course = useUserCourse(route.params?.courseId);
  const request = useAiRequest();
  const [result, setResult] = useState<{ source: CardSource; cards: readonly CardText[] } | null>(null);
  const nativeLang = course?.langFrom ?? profile.nativeLang;
  const form = useForm<CardSource>({
    resolver: zodResolver(cardSourceSchema),
    defaultValues: {
      sourceKind: 'topic',
      text: '',
      lang: course?.langTo ?? route.params?.lang ?? profile.targetLang,
      level: profile.level,
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.dirtyFields.text === true);

  async function generateCards(source: CardSource): Promise<void> {
    const response = await request.runRequest(() => aiStores.generateCards(source, nativeLang, course?.id));
    if (response) setResult({ source, cards: response.cards });
  }

  function showCourse(courseId: string): void {
    disableDiscardGuard();
    if (courseId === course?.id) navigation.goBack();
    else navigation.replace('CourseEditor', { courseId });
  }

  if (result)
    return <CardReviewStep {...result} nativeLang={nativeLang} courseId={course?.id} onAdded={showCourse} />;
  return (
    <Screen
      testID="generate-cards-screen"
      title={t('ai.generate.title')}
      subtitle={course?.title}
      footer={
        <>
          <RequestNotice refusalReason={request.refusalReason} />
          <Button
            testID="generate-cards"
            icon="sparkles"
            label={t(request.isPending ? 'ai.generate.working' : 'ai.generate.submit')}
            isLoading={request.isPending}
            isDisabled={!isOnline}
            onPress={form.handleSubmit(generateCards)}
          />
        </>
      }
    >
      <CardSourceFields control={form.control} isLanguageFixed={course !== undefined} />
    </Screen>
  );
}
