import { text } from '@domain/api/fields';
import { MAX_NOTE_LENGTH } from '@domain/api/work-orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BanIcon, CheckIcon, CloudUploadIcon, SendIcon } from '../../../components/icons';
import {
  Button,
  IconText,
  LeaveGuard,
  Sheet,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components/ui';
import { useConnection } from '../../../hooks/useConnection';

const ICONS = { complete: CheckIcon, cancel: BanIcon, comment: SendIcon };

interface Props {
  kind: keyof typeof ICONS;
  visible: boolean;
  subtitle: string;
  savedAt: number | undefined;
  onSubmit: (note: string) => Promise<unknown>;
  onClose: () => void;
  /** A warning above the text. */
  children?: ReactNode;
}

/** Asks for a note, a reason or a comment. What was typed is still there when it opens again. */
export function NoteSheet({ kind, onSubmit, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const words = t(`workOrders.notes.${kind}`, { returnObjects: true });
  const form = useZodForm(z.object({ note: text(0, MAX_NOTE_LENGTH).min(1, words.missing) }), {
    note: '',
  });
  const { submit, isSubmitting } = useSubmit(form, async ({ note }) => {
    await onSubmit(note);
    sheet.onClose();
    form.reset();
  });

  return (
    <>
      <Sheet
        {...sheet}
        title={words.title}
        footer={
          <>
            <Button grow={1} variant="quiet" label={words.dismiss} onPress={sheet.onClose} />
            <Button
              grow={2}
              variant={kind === 'cancel' ? 'danger' : 'primary'}
              icon={ICONS[kind]}
              label={words.confirm}
              loading={isSubmitting}
              onPress={submit}
            />
          </>
        }
      >
        {children}
        <TextField
          multiline
          required
          control={form.control}
          name="note"
          label={words.label}
          placeholder={words.placeholder}
        />
        {!isOnline && (
          <IconText icon={CloudUploadIcon} color="queued">
            {t('workOrders.notes.keptOnPhone')}
          </IconText>
        )}
      </Sheet>
      <LeaveGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
