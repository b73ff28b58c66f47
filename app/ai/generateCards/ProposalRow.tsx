import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CardText } from '@/domain/card';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { ProposalEditorSheet } from './ProposalEditorSheet';

export interface CardProposal {
  readonly text: CardText;
  readonly isSelected: boolean;
}

type ProposalRowProps = {
  proposal: CardProposal;
  langTo: string;
  langFrom: string;
  onChange: (proposal: CardProposal) => void;
};

export function ProposalRow({
  proposal: { text, isSelected },
  langTo,
  langFrom,
  onChange,
}: ProposalRowProps): ReactElement {
  const { t } = useI18n();
  const [isEditing, setIsEditing] = useState(false);
  const sheet = useSheetTarget(isEditing ? text : null);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityRole="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange({ text, isSelected: !isSelected })}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isSelected} shape="square" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" lang={langTo} style={styles.text}>
            {text.front}
          </AppText>
          <AppText lang={langFrom} style={styles.text}>
            {text.back}
          </AppText>
          {!!text.example && (
            <AppText variant="caption" color="textMuted" lang={langTo} style={styles.text}>
              {text.example}
            </AppText>
          )}
          {!!text.note && (
            <AppText variant="caption" color="textMuted" lang={langFrom} style={styles.text}>
              {text.note}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        color="textMuted"
        accessibilityLabel={t('ai.generate.editNamed', { name: text.front })}
        onPress={() => setIsEditing(true)}
      />
      {sheet && (
        <ProposalEditorSheet
          key={sheet.key}
          isVisible={sheet.isVisible}
          initialText={sheet.target}
          langTo={langTo}
          langFrom={langFrom}
          onSave={(editedText) => onChange({ text: editedText, isSelected: true })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
