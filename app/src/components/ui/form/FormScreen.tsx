import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWhenFocused } from '../../../hooks/useWhenFocused';
import { Button } from '../Button';
import { DetailHeader } from '../DetailHeader';
import { FooterBar } from '../FooterBar';
import { OfflineBanner } from '../OfflineBanner';
import { ToastRoom } from '../overlay/ToastRoom';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { Text } from '../Text';
import { useRoomToPin } from '../useRoomToPin';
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
  /** For when saving would do nothing. Invalid values keep the button, which points them out. */
  submitDisabled?: boolean;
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
  submitDisabled,
  secondaryAction,
  footerNote,
  children,
}: Props<Values, Output, Saved>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const whenFocused = useWhenFocused();
  const isSaved = useRef(false);
  const { isDirty, errors } = form.formState;
  const { isShort, onLayout } = useRoomToPin();

  const { submit, isSubmitting } = useSubmit(form, async values => {
    const saved = await onSubmit(values);
    isSaved.current = true;
    whenFocused(onSaved ? () => onSaved(saved) : navigation.goBack);
  });

  const note =
    Object.keys(errors).length > 0 ? (
      <Text variant="meta" color="danger" align="center">
        {t('kit.form.checkFields')}
      </Text>
    ) : (
      footerNote
    );

  const footer = (
    <FooterBar note={note} bare={isShort}>
      {secondaryAction}
      <Button
        grow={3}
        label={submitLabel ?? t('common.save')}
        loading={isSubmitting}
        disabled={submitDisabled}
        onPress={submit}
      />
    </FooterBar>
  );

  return (
    <Screen>
      <DetailHeader title={title} subtitle={subtitle} leave={creating ? 'close' : 'back'} />
      <ToastRoom>
        <OfflineBanner />
      </ToastRoom>
      <View style={styles.body} onLayout={onLayout}>
        <ScrollBody>
          {children}
          {isShort && footer}
        </ScrollBody>
        {!isShort && footer}
      </View>
      <LeaveGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
