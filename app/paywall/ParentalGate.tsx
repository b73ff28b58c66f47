import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/contexts/I18nContext';
import { createGateQuestion, isCorrectGateAnswer } from '@/domain/billing/parentalGate';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { FieldIntroduction } from './FieldIntroduction';

export function ParentalGate({ onPass }: { onPass: () => void }): ReactElement {
  const { t } = useI18n();
  const [question, setQuestion] = useState(() => createGateQuestion(Math.random));
  const [answer, setAnswer] = useState('');
  const [wasAnswerWrong, setWasAnswerWrong] = useState(false);
  const isAnswerEmpty = answer.trim() === '';
  const questionText = t('paywall.gate.question', {
    first: question.firstFactor,
    second: question.secondFactor,
  });
  // The question changes only after a wrong answer, and this announcement interrupts that of the field's error.
  useChangeAnnouncement(`${t('paywall.gate.wrongAnswer')} ${questionText}`);

  function submitAnswer(): void {
    if (isAnswerEmpty) return;
    if (isCorrectGateAnswer(question, answer)) return onPass();
    setQuestion(createGateQuestion(Math.random));
    setAnswer('');
    setWasAnswerWrong(true);
  }

  return (
    <Screen
      testID="parental-gate"
      leading="close"
      footer={<Button label={t('common.continue')} isDisabled={isAnswerEmpty} onPress={submitAnswer} />}
    >
      <FieldIntroduction icon="people" title={t('paywall.gate.title')} message={t('paywall.gate.message')}>
        <Card>
          <AppText variant="heading">{questionText}</AppText>
          <TextField
            testID="gate-answer"
            label={questionText}
            isLabelHidden
            error={wasAnswerWrong && isAnswerEmpty ? t('paywall.gate.wrongAnswer') : undefined}
            value={answer}
            onChangeText={setAnswer}
            onSubmitEditing={submitAnswer}
            inputMode="numeric"
            autoComplete="off"
            maxLength={4}
          />
        </Card>
      </FieldIntroduction>
    </Screen>
  );
}
