import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Entrance } from '@/components/ui/Entrance';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';

export function HomeEmptyState(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  return (
    <>
      <Entrance>
        <Card isPadded={false}>
          <EmptyState
            icon="albums"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
            action={{
              label: t('home.empty.browseCatalog'),
              icon: 'compass-outline',
              onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
            }}
            secondaryAction={{
              label: t('home.empty.createSet'),
              icon: 'add',
              onPress: () => navigation.navigate('CourseEditor'),
            }}
          />
        </Card>
      </Entrance>
      <Entrance index={1}>
        <ListGroup>
          <ListRow
            icon="download-outline"
            tone="info"
            title={t('home.empty.import')}
            subtitle={t('home.empty.importSources')}
            onPress={() => navigation.navigate('Import')}
          />
        </ListGroup>
      </Entrance>
    </>
  );
}
