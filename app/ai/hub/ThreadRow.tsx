import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteRecordButton } from '@/app/ai/DeleteRecordButton';
import { getScenarioIcon, getScenarioTitle } from '@/app/ai/scenarioLabels';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { ChatThread } from '@/domain/ai/chat';

export function ThreadRow({ thread }: { thread: ChatThread }): ReactElement {
  const navigation = useNavigation();
  const { t, getLanguageName, formatDate } = useI18n();
  const { id: threadId, lang, level, scenario } = thread;
  const isConversation = scenario !== null;
  const title = isConversation ? getScenarioTitle(scenario, t) : thread.firstMessagePreview;
  const details = isConversation
    ? [getLanguageName(lang), level]
    : [thread.card?.front ?? t('ai.assistant.title')];

  function resumeThread(): void {
    if (isConversation) navigation.navigate('Conversation', { lang, level, scenario, threadId });
    else navigation.navigate('Assistant', { threadId });
  }

  return (
    <View style={styles.row}>
      <ListRow
        testID="recent-thread"
        icon={isConversation ? getScenarioIcon(scenario) : 'school-outline'}
        tone={isConversation ? 'accent' : 'warning'}
        title={title}
        // After text of the other direction, the date's digits would be laid out as part of that text.
        subtitle={[formatDate(thread.updatedAt, 'short'), ...details].join(' · ')}
        numberOfLines={2}
        trailing={null}
        onPress={resumeThread}
        style={styles.summary}
      />
      <DeleteRecordButton
        collectionName="chatThreads"
        recordId={threadId}
        accessibilityLabel={t('ai.history.deleteNamed', { name: title })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  summary: { flex: 1, paddingHorizontal: SPACING.md },
});
