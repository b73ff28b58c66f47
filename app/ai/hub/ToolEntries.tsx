import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';

const TOOLS = [
  { name: 'translator', routeName: 'Translator', icon: 'mic-outline', tone: 'info' },
  { name: 'assistant', routeName: 'Assistant', icon: 'school-outline', tone: 'warning' },
  { name: 'generate', routeName: 'GenerateCards', icon: 'sparkles-outline', tone: 'success' },
] as const;

export function ToolEntries(): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();

  return (
    <ListGroup>
      {TOOLS.map(({ name, routeName, icon, tone }) => (
        <ListRow
          key={name}
          testID={`open-${name}`}
          icon={icon}
          tone={tone}
          title={t(`ai.${name}.title`)}
          subtitle={t(`ai.hub.${name}Message`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListGroup>
  );
}
