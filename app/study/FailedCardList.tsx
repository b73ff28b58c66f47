import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import { isBackRedundant } from '@/domain/cardDisplay';
import type { SessionTotals } from '@/domain/studySession/sessionTotals';
import { useUserData } from '@/hooks/useUserData';

export function FailedCardList({ totals }: { totals: SessionTotals }): ReactElement {
  const { t } = useI18n();
  const courses = useUserData((state) => state.courses);
  const unlistedCount = totals.failedCount - totals.failedCards.length;

  return (
    <>
      <SectionHeader title={t('study.summary.failedTitle')} />
      <ListGroup>
        {totals.failedCards.map(({ id, courseId, front, back }) => {
          const course = courses.find((candidate) => candidate.id === courseId);
          return (
            <ListRow
              key={id}
              title={front}
              titleLang={course?.langTo}
              subtitle={course && isBackRedundant({ front, back }, course) ? undefined : back}
              subtitleLang={course?.langFrom}
              numberOfLines={2}
            />
          );
        })}
      </ListGroup>
      {unlistedCount > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('study.summary.moreFailed', { count: unlistedCount })}
        </AppText>
      )}
    </>
  );
}
