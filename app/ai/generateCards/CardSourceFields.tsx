import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { LanguageField } from '@/components/pickers/LanguageField';
import { LevelPicker } from '@/components/pickers/LevelPicker';
import { Banner } from '@/components/ui/Banner';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useI18n } from '@/contexts/I18nContext';
import type { CardSource } from '@/domain/ai/contracts';
import { MAX_CARD_SOURCE_LENGTHS, MAX_GENERATED_CARD_COUNT } from '@/domain/ai/limits';

const SOURCE_KINDS = ['topic', 'text'] as const;

type CardSourceFieldsProps = { control: Control<CardSource>; isLanguageFixed: boolean };

export function CardSourceFields({ control, isLanguageFixed }: CardSourceFieldsProps): ReactElement {
  const { t } = useI18n();
  const { value: sourceKind, onChange: setSourceKind } = useController({ control, name: 'sourceKind' }).field;
  const { value: lang, onChange: setLang } = useController({ control, name: 'lang' }).field;
  const { value: level, onChange: setLevel } = useController({ control, name: 'level' }).field;
  const hasText = useWatch({ control, name: 'text' }) !== '';

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('ai.generate.source')}
        options={SOURCE_KINDS.map((kind) => ({ value: kind, label: t(`ai.generate.${kind}.name`) }))}
        value={sourceKind}
        onChange={setSourceKind}
      />
      <FormTextField
        testID="card-source-input"
        control={control}
        name="text"
        label={t(`ai.generate.${sourceKind}.label`)}
        placeholder={t(`ai.generate.${sourceKind}.placeholder`)}
        errorMessages={{
          too_long: t('courseEditor.tooLong', { limit: MAX_CARD_SOURCE_LENGTHS[sourceKind] }),
        }}
        lang={sourceKind === 'text' && hasText ? lang : undefined}
        multiline={sourceKind === 'text'}
        style={sourceKind === 'text' && styles.textArea}
      />
      {!isLanguageFixed && (
        <LanguageField label={t('ai.conversation.language')} value={lang} onChange={setLang} />
      )}
      <FieldFrame label={t('common.level')}>
        <LevelPicker variant="compact" value={level} onChange={setLevel} />
      </FieldFrame>
      <Banner message={t('ai.generate.hint', { limit: MAX_GENERATED_CARD_COUNT })} />
    </>
  );
}

const styles = StyleSheet.create({
  textArea: { minHeight: 140 },
});
