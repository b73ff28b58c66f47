import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { type PublishForm, publishFormSchema } from '@/domain/catalog/publishing';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/user';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import type { Publication } from './usePublication';

import { describePublishRefusal } from './describePublishRefusal';
import { LevelPicker } from '@/components/pickers/LevelPicker';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';

type PublishSheetProps = { isVisible: boolean; publication: Publication; onClose: () => void };

export function PublishSheet({ isVisible, publication, onClose }: PublishSheetProps): ReactElement {
  const { t } = useI18n();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const { entry } = publication;
  const { control, formState, handleSubmit, setError } = useForm<PublishForm>({
    resolver: zodResolver(publishFormSchema),
    values: {
      displayName: profile.displayName,
      level: entry?.level ?? profile.level,
      hasAcceptedTerms: !!entry,
    },
    resetOptions: { keepDirtyValues: true },
  });
  // Publishing saves the display name, which changes `values` and so resets the form's own isSubmitting.
  const [isPublishing, setIsPublishing] = useState(false);

  async function submitForm(form: PublishForm): Promise<void> {
    setIsPublishing(true);
    const outcome = await publication.publishCourse(form).catch(() => null);
    setIsPublishing(false);
    if (outcome?.status === 'published') {
      onClose();
      showToast(t(entry ? 'publishing.updated' : 'publishing.published'), { tone: 'success' });
    } else {
      setError('root', {
        message: outcome ? describePublishRefusal(t, outcome) : t('publishing.errors.failed'),
      });
    }
  }

  return (
    <BottomSheet
      // The sheet makes way for the terms, and returns with its values when the user comes back.
      isVisible={isVisible && isFocused}
      title={t(entry ? 'publishing.publishChanges' : 'publishing.title')}
      onClose={onClose}
      footer={
        <>
          {!!formState.errors.root?.message && (
            <Banner tone="danger" message={formState.errors.root.message} />
          )}
          <Button
            testID="confirm-publish"
            label={t('publishing.publish')}
            isLoading={isPublishing}
            isDisabled={!isOnline}
            onPress={handleSubmit(submitForm)}
          />
        </>
      }
    >
      {!isOnline && <OfflineBanner />}
      <AppText color="textMuted">{t('publishing.introduction')}</AppText>
      <FormTextField
        control={control}
        name="displayName"
        label={t('publishing.displayName')}
        hint={t('publishing.displayNameHint')}
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        errorMessages={{ email_address: t('publishing.errors.invalid_author_name') }}
      />
      <Controller
        control={control}
        name="level"
        render={({ field }) => (
          <FieldFrame label={t('publishing.level')}>
            <LevelPicker variant="compact" value={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <Controller
        control={control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <FieldFrame error={fieldState.error && t('publishing.termsRequired')}>
            <Checkbox
              testID="accept-publishing-terms"
              label={t('publishing.acceptTerms')}
              description={t('publishing.termsSummary')}
              isChecked={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      <Button
        variant="ghost"
        size="compact"
        label={t('publishing.readTerms')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
      />
    </BottomSheet>
  );
}
