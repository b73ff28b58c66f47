import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { findRecommendedCourse } from '@/data/findRecommendedCourse';
import { createAccessContext } from '@/domain/access';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useUserData } from '@/hooks/useUserData';

import { CatalogRow } from './CatalogRow';
import { Entrance } from '@/components/ui/Entrance';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

/** Suggests a first course until the user has one in the target language. Offline it renders nothing. */
export function RecommendedCourse(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { catalog, clock } = useServices();
  const { database } = useUserStores();
  const { nativeLang, targetLang, level } = useProfile();
  const isOnline = useIsOnline();
  const hasCourse = useUserData((state) => state.courses.some((course) => course.langTo === targetLang));
  const isNeeded = isOnline && !hasCourse;

  const { data: entry } = useAsyncResult(
    useCallback(async () => {
      if (!isNeeded) return undefined;
      const accessContext = createAccessContext(database.getSnapshot(), clock.getTime());
      return findRecommendedCourse(catalog, { nativeLang, targetLang, level }, accessContext);
    }, [catalog, clock, database, isNeeded, level, nativeLang, targetLang]),
  );
  if (entry === undefined) return null;

  return (
    <Entrance style={styles.section}>
      <SectionHeader title={t('catalog.recommended')} />
      {entry ? (
        <CatalogRow entry={entry} testID="recommended-course" />
      ) : (
        <ListGroup>
          <ListRow
            icon="sparkles"
            title={t('catalog.empty.generate')}
            subtitle={t('catalog.empty.languageMessage')}
            onPress={() => navigation.navigate('GenerateCards', { lang: targetLang })}
          />
        </ListGroup>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
