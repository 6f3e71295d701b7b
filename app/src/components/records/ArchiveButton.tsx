import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhenFocused } from '../../hooks/useWhenFocused';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ArchiveIcon } from '../icons';
import { attempt, Button, Dialog } from '../ui';

interface Props {
  label: string;
  question: string;
  consequence: string;
  archive: () => Promise<unknown>;
}

/** The last row of an edit form: asks, archives the record, and leaves the form. */
export function ArchiveButton({ label, question, consequence, archive }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const whenFocused = useWhenFocused();
  const [step, setStep] = useState<'idle' | 'asking' | 'saving'>('idle');

  async function confirm() {
    setStep('saving');
    await archive().finally(() => setStep('idle'));
    whenFocused(navigation.goBack);
  }

  return (
    <>
      <Button
        size="small"
        variant="dangerQuiet"
        icon={ArchiveIcon}
        label={label}
        onPress={() => setStep('asking')}
      />
      <Dialog
        destructive
        visible={step !== 'idle'}
        loading={step === 'saving'}
        icon={ArchiveIcon}
        title={question}
        message={consequence}
        confirmLabel={t('archive.confirm')}
        onConfirm={() => attempt(confirm, t('archive.failed'))}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
