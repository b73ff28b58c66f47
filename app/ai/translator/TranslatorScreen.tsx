import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAiInput } from '@/app/ai/input/useAiInput';
import { useSpokenAnswer } from '@/app/ai/input/useSpokenAnswer';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { getDefaultLanguagePair } from '@/domain/ai/translation';
import { useProfile } from '@/hooks/useProfile';
import type { TranslationResult } from '@/stores/ai/translatorStore';

import { LanguagePairBar } from './LanguagePairBar';
import { TranslationList } from './TranslationList';
import { TranslatorFooter } from './TranslatorFooter';

export function TranslatorScreen(): ReactElement {
  const { t } = useI18n();
  const { nativeLang, targetLang } = useProfile();
  const translator = useStore(useUserStores().aiStores.translatorStore);
  const speakAnswer = useSpokenAnswer();
  const [latestResult, setLatestResult] = useState<TranslationResult | null>(null);
  const languagePair = translator.languagePair ?? getDefaultLanguagePair(nativeLang, targetLang);

  function showResult(result: TranslationResult, isSpoken: boolean): void {
    const { translated, dstLang } = result.translation;
    setLatestResult(result);
    speakAnswer({ text: translated, lang: dstLang, uri: result.audioUri }, isSpoken);
  }

  const input = useAiInput((textOrAudio) => translator.translateInput(textOrAudio, languagePair), showResult);

  return (
    <Screen
      testID="translator-screen"
      title={t('ai.translator.title')}
      header={<LanguagePairBar value={languagePair} onChange={translator.setLanguagePair} />}
      footer={<TranslatorFooter input={input} srcLang={languagePair.srcLang} />}
      isScrollable={false}
      isPadded={false}
    >
      <TranslationList latestResult={latestResult} isTranslating={input.request.isPending} />
    </Screen>
  );
}
