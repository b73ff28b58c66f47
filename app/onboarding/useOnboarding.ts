import { useState } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import { DEFAULT_PROFILE_FIELDS, type ProfileFields } from '@/domain/user';

/** Each step asks for the profile field of the same name. */
export const ONBOARDING_STEPS = ['nativeLang', 'targetLang', 'level', 'dailyGoal'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
export type OnboardingAnswers = Pick<ProfileFields, 'nativeLang' | 'level' | 'dailyGoal'> & {
  targetLang?: string;
};

type Onboarding = {
  stepIndex: number;
  answers: OnboardingAnswers;
  isSaving: boolean;
  setStepIndex: (stepIndex: number) => void;
  updateAnswers: (changes: Partial<OnboardingAnswers>) => void;
  saveAnswers: () => Promise<void>;
};

export function useOnboarding(): Onboarding {
  const { t, locale } = useI18n();
  const { clock } = useServices();
  const { database } = useUserStores();
  const { showToast } = useToast();
  const [stepIndex, setStepIndex] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const [answers, setAnswers] = useState<OnboardingAnswers>({
    nativeLang: locale,
    level: DEFAULT_PROFILE_FIELDS.level,
    dailyGoal: DEFAULT_PROFILE_FIELDS.dailyGoal,
  });

  async function saveAnswers(): Promise<void> {
    setIsSaving(true);
    try {
      await database.updateProfile({ ...answers, uiLang: locale, onboardedAt: clock.getTime() });
    } catch (error) {
      console.warn('Saving the onboarding answers failed.', error);
      showToast(t('onboarding.saveFailed'), { tone: 'danger' });
      setIsSaving(false);
    }
  }

  return {
    stepIndex,
    answers,
    isSaving,
    setStepIndex,
    updateAnswers: (changes) => setAnswers({ ...answers, ...changes }),
    saveAnswers,
  };
}
