import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import type { ImportSource, TextSource } from '@/data/import/readImportSource';
import { assignColumnRole } from '@/data/import/text/assignColumnRole';
import type { ImportState } from '@/stores/importStore';

import { ColumnsSection } from './ColumnsSection';
import { DestinationSection } from './DestinationSection';
import { DetailsSection } from './DetailsSection';
import { FailureBanner } from './FailureBanner';
import { ProgressStep } from './ProgressStep';
import { SampleCardsSection } from './SampleCardsSection';
import { SkippedRowsSection } from './SkippedRowsSection';
import { useImportDestination } from './useImportDestination';
import { useScrollToFailure } from './useScrollToFailure';

interface PreviewStepProps {
  importState: ImportState;
  source: ImportSource;
  courseId: string | undefined;
}

export function PreviewStep({ importState, source, courseId }: PreviewStepProps): ReactElement {
  const { t } = useI18n();
  const { activity, failure, fileName } = importState;
  const { cards, counts, skippedRows } = source.preview;
  const scrollRef = useScrollToFailure(failure);
  const selection = useImportDestination(courseId, fileName, cards);
  const { destination, existingCount } = selection;
  const newCardCount = cards.length - existingCount;

  function swapSides({ columnRoles }: TextSource): Promise<void> {
    return importState.setColumnRoles(assignColumnRole(columnRoles, columnRoles.indexOf('back'), 'front'));
  }

  if (activity === 'saving') return <ProgressStep importState={importState} />;

  return (
    <Screen
      title={t('import.preview.title')}
      subtitle={fileName ?? t('import.preview.pastedText')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={
            newCardCount > 0
              ? t('import.preview.submit', { count: newCardCount })
              : t('import.preview.nothingToImport')
          }
          isDisabled={newCardCount === 0}
          isLoading={activity === 'updating'}
          onPress={() => importState.saveCards(destination)}
        />
      }
    >
      {failure && <FailureBanner failure={failure} />}
      {cards.length === 0 ? (
        <Banner
          tone="warning"
          message={t(
            source.format === 'text' ? 'import.preview.noTextCards' : 'import.preview.noPackageCards',
          )}
        />
      ) : (
        <>
          <DestinationSection selection={selection} />
          {existingCount > 0 && (
            <Banner
              message={
                newCardCount === 0
                  ? t('import.preview.allExisting')
                  : t('import.preview.someExisting', { count: existingCount })
              }
            />
          )}
          <SampleCardsSection
            cards={cards}
            languages={selection.selectedCourse ?? selection.newCourseFields}
            onSwapSides={source.format === 'text' ? () => swapSides(source) : undefined}
          />
        </>
      )}
      <SkippedRowsSection skippedRows={skippedRows} format={source.format} />
      <DetailsSection counts={counts} />
      {source.format === 'text' && <ColumnsSection importState={importState} source={source} />}
    </Screen>
  );
}
