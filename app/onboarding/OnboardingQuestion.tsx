import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DailyGoalPicker } from '@/components/pickers/DailyGoalPicker';
import { LanguagePicker } from '@/components/pickers/LanguagePicker';
import { LevelPicker } from '@/components/pickers/LevelPicker';
import { PageHeading } from '@/components/ui/PageHeading';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import { IntroAccessBanner } from './IntroAccessBanner';
import type { OnboardingAnswers, OnboardingStep } from './useOnboarding';

const POPULAR_TARGET_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'ja'];

type OnboardingQuestionProps = {
  step: OnboardingStep;
  answers: OnboardingAnswers;
  onChange: (changes: Partial<OnboardingAnswers>) => void;
};

export function OnboardingQuestion({ step, answers, onChange }: OnboardingQuestionProps): ReactElement {
  const { t } = useI18n();
  const heading = (
    <PageHeading title={t(`onboarding.${step}.title`)} message={t(`onboarding.${step}.message`)} />
  );

  if (step === 'nativeLang') {
    return (
      <LanguagePicker
        heading={heading}
        value={answers.nativeLang}
        onChange={(nativeLang) => onChange({ nativeLang })}
      />
    );
  }
  if (step === 'targetLang') {
    const suggestedLanguages = POPULAR_TARGET_LANGUAGES.filter((language) => language !== answers.nativeLang);
    return (
      <LanguagePicker
        heading={heading}
        value={answers.targetLang}
        pinnedLanguages={
          answers.targetLang ? [answers.targetLang, ...suggestedLanguages] : suggestedLanguages
        }
        onChange={(targetLang) => onChange({ targetLang })}
      />
    );
  }
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      {heading}
      {step === 'level' ? (
        <LevelPicker value={answers.level} onChange={(level) => onChange({ level })} />
      ) : (
        <>
          <DailyGoalPicker value={answers.dailyGoal} onChange={(dailyGoal) => onChange({ dailyGoal })} />
          <IntroAccessBanner />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
