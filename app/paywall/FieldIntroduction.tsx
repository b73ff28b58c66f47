import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PageHeading } from '@/components/ui/PageHeading';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type FieldIntroductionProps = { icon: IconName; title: string; message: string; children: ReactNode };

/** Introduces the field `children`. With large text `message` follows it, so that its error stays in view. */
export function FieldIntroduction({ icon, title, message, children }: FieldIntroductionProps): ReactElement {
  if (useIsLargeText()) {
    return (
      <>
        <AppText accessibilityRole="header" variant="title">
          {title}
        </AppText>
        {children}
        <AppText color="textMuted">{message}</AppText>
      </>
    );
  }
  return (
    <>
      <IconTile icon={icon} size={64} />
      <PageHeading title={title} message={message} />
      {children}
    </>
  );
}
