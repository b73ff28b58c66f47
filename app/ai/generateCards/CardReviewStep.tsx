import { useState, type ReactElement } from 'react';

import { ReportButton } from '@/app/ai/ReportButton';
import { CoursePickerSheet } from '@/components/courses/CoursePickerSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import type { CardSource } from '@/domain/ai/contracts';
import type { CardText } from '@/domain/card';
import type { ReportTarget } from '@/domain/catalog/reports';

import { type CardProposal, ProposalRow } from './ProposalRow';
import { useAddCards } from './useAddCards';

type CardReviewStepProps = {
  source: CardSource;
  cards: readonly CardText[];
  nativeLang: string;
  /** Without it, the user chooses or creates a course. */
  courseId: string | undefined;
  onAdded: (courseId: string) => void;
};

function createReportTarget(cards: readonly CardText[]): ReportTarget {
  return {
    kind: 'ai_reply',
    text: cards.map(({ front, back, example }) => [front, back, example].join(' | ')).join('\n'),
  };
}

export function CardReviewStep({
  source,
  cards,
  nativeLang,
  courseId,
  onAdded,
}: CardReviewStepProps): ReactElement {
  const { t, getLanguageName } = useI18n();
  const [proposals, setProposals] = useState<CardProposal[]>(() =>
    cards.map((text) => ({ text, isSelected: true })),
  );
  const [openSheet, setOpenSheet] = useState<'coursePicker' | 'report' | null>(null);
  const { isAdding, addCards } = useAddCards();
  const selectedCards = proposals.filter(({ isSelected }) => isSelected).map(({ text }) => text);
  const areAllSelected = selectedCards.length === proposals.length;

  function replaceProposal(replacedIndex: number, replacement: CardProposal): void {
    setProposals((current) =>
      current.map((proposal, index) => (index === replacedIndex ? replacement : proposal)),
    );
  }

  async function addToCourse(targetCourseId: string): Promise<void> {
    setOpenSheet(null);
    if (await addCards(targetCourseId, selectedCards)) onAdded(targetCourseId);
  }

  return (
    <Screen
      testID="card-review-screen"
      title={t('ai.generate.reviewTitle')}
      subtitle={`${getLanguageName(source.lang)} · ${source.level}`}
      actions={<ReportButton onPress={() => setOpenSheet('report')} />}
      footer={
        <Button
          testID="add-generated-cards"
          label={t('ai.generate.add', { count: selectedCards.length })}
          isLoading={isAdding}
          isDisabled={selectedCards.length === 0}
          onPress={() => (courseId ? addToCourse(courseId) : setOpenSheet('coursePicker'))}
        />
      }
    >
      <SectionHeader
        title={t('ai.generate.selection', { selected: selectedCards.length, total: proposals.length })}
        action={{
          label: t(areAllSelected ? 'ai.generate.selectNone' : 'ai.generate.selectAll'),
          onPress: () => setProposals(proposals.map(({ text }) => ({ text, isSelected: !areAllSelected }))),
        }}
      />
      <ListGroup>
        {proposals.map((proposal, index) => (
          <ProposalRow
            key={cards[index].front}
            proposal={proposal}
            langTo={source.lang}
            langFrom={nativeLang}
            onChange={(replacement) => replaceProposal(index, replacement)}
          />
        ))}
      </ListGroup>
      <CoursePickerSheet
        isVisible={openSheet === 'coursePicker'}
        langTo={source.lang}
        langFrom={nativeLang}
        defaultTitle={source.sourceKind === 'topic' ? source.text : undefined}
        onSelect={addToCourse}
        onClose={() => setOpenSheet(null)}
      />
      <ReportSheet
        target={openSheet === 'report' ? createReportTarget(cards) : null}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
