import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePracticeWords } from '@/app/ai/usePracticeWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WaveCard } from '@/components/ui/WaveCard';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useProfile } from '@/hooks/useProfile';

const PREVIEWED_WORD_COUNT = 3;

export function ConversationEntry(): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { targetLang } = useProfile();
  const words = usePracticeWords(targetLang).slice(0, PREVIEWED_WORD_COUNT);

  return (
    <WaveCard>
      <View style={styles.texts}>
        <AppText accessibilityRole="header" variant="heading">
          {t('ai.conversation.title')}
        </AppText>
        <AppText>{t(words.length > 0 ? 'ai.hub.practiceMessage' : 'ai.hub.conversationMessage')}</AppText>
        {words.length > 0 && (
          <AppText variant="bodyStrong" lang={targetLang} numberOfLines={2} style={styles.words}>
            {words.join('  ·  ')}
          </AppText>
        )}
      </View>
      <Button
        icon="chatbubbles"
        label={t('ai.hub.startConversation')}
        onPress={() => navigation.navigate('ConversationSetup')}
      />
    </WaveCard>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  words: { alignSelf: 'flex-start', maxWidth: '100%' },
});
