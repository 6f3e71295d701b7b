import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { DetailHeader } from '../DetailHeader';
import { FooterBar } from '../FooterBar';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { Text } from '../Text';
import { LeaveGuard } from './LeaveGuard';
import { useSubmit } from './useSubmit';

interface Props<Values extends FieldValues, Output, Saved> {
  title: string;
  subtitle?: string;
  creating?: boolean;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => Promise<Saved>;
  /** Leaves the form, which no longer asks about its changes. Goes back by default. */
  onSaved?: (saved: Saved) => void;
  submitLabel?: string;
  /** A button to the left of the main one. */
  secondaryAction?: ReactNode;
  footerNote?: ReactNode;
  children: ReactNode;
}

/** The frame of every form: sections over a pinned button, and a question before changes are lost. */
export function FormScreen<Values extends FieldValues, Output, Saved>({
  title,
  subtitle,
  creating,
  form,
  onSubmit,
  onSaved,
  submitLabel,
  secondaryAction,
  footerNote,
  children,
}: Props<Values, Output, Saved>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const { isDirty, errors } = form.formState;

  const { submit, isSubmitting } = useSubmit(form, async values => {
    const saved = await onSubmit(values);
    isSaved.current = true;
    if (navigation.isFocused()) {
      (onSaved ?? (() => navigation.goBack()))(saved);
    }
  });

  const note =
    Object.keys(errors).length > 0 ? (
      <Text variant="meta" color="danger" align="center">
        {t('kit.form.checkFields')}
      </Text>
    ) : (
      footerNote
    );

  return (
    <Screen>
      <DetailHeader title={title} subtitle={subtitle} leave={creating ? 'close' : 'back'} />
      <OfflineBanner />
      <ScrollBody>{children}</ScrollBody>
      <FooterBar note={note}>
        {secondaryAction}
        <Button
          grow={3}
          label={submitLabel ?? t('common.save')}
          loading={isSubmitting}
          onPress={submit}
        />
      </FooterBar>
      <LeaveGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
