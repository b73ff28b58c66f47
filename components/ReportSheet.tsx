import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_CATEGORIES,
  reportContentContract,
  type ReportForm,
  reportFormSchema,
  type ReportTarget,
} from '@/domain/catalog/reports';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { Banner } from './ui/Banner';
import { BottomSheet } from './ui/BottomSheet';
import { Button } from './ui/Button';
import { Chip } from './ui/Chip';
import { ChipGroup } from './ui/ChipGroup';
import { FieldFrame } from './ui/FieldFrame';
import { FormTextField } from './ui/FormTextField';
import { OfflineBanner } from './ui/OfflineBanner';

type ReportSheetProps = {
  /** The sheet is visible while this is not null. */
  target: ReportTarget | null;
  onClose: () => void;
};

type ReportFormSheetProps = { target: ReportTarget; isVisible: boolean; onClose: () => void };

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement | null {
  const sheet = useSheetTarget(target);
  return (
    sheet && (
      <ReportFormSheet key={sheet.key} target={sheet.target} isVisible={sheet.isVisible} onClose={onClose} />
    )
  );
}

function ReportFormSheet({ target, isVisible, onClose }: ReportFormSheetProps): ReactElement {
  const { kind } = target;
  const { t } = useI18n();
  const { backend } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { control, formState, getValues, handleSubmit, setError } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { comment: '' },
  });

  async function sendReport(form: ReportForm): Promise<void> {
    const { status } = await backend
      .callFunction(reportContentContract, { ...form, target })
      .catch(() => ({ status: 'failed' as const }));
    if (status === 'reported') {
      onClose();
      showToast(t('reports.sent'), { tone: 'success' });
    } else {
      setError('root', { message: t(`reports.errors.${status}`) });
    }
  }

  async function confirmClose(): Promise<void> {
    if (getValues('comment').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`reports.titles.${kind}`)}
      onClose={confirmClose}
      footer={
        <>
          {!!formState.errors.root?.message && (
            <Banner tone="danger" message={formState.errors.root.message} />
          )}
          <Button
            testID="send-report"
            label={t('reports.send')}
            isLoading={formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={handleSubmit(sendReport)}
          />
        </>
      }
    >
      {!isOnline && <OfflineBanner />}
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <FieldFrame label={t('reports.category')} error={fieldState.error && t('reports.categoryRequired')}>
            <ChipGroup>
              {REPORT_CATEGORIES[kind].map((category) => (
                <Chip
                  key={category}
                  label={t(`reports.categories.${category}`)}
                  icon={category === field.value ? 'checkmark' : undefined}
                  isSelected={category === field.value}
                  onPress={() => field.onChange(category)}
                />
              ))}
            </ChipGroup>
          </FieldFrame>
        )}
      />
      <FormTextField
        control={control}
        name="comment"
        multiline
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        label={t('reports.comment')}
        hint={t(kind === 'ai_reply' ? 'reports.replyHint' : 'reports.courseHint')}
        errorMessages={{ required: t('reports.commentRequired') }}
        style={styles.comment}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 88 },
});
