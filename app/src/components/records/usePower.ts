import { useState } from 'react';
import { attempt } from '../ui';

/** The switch moves at the tap, and follows the list again once that has a newer record. */
export function usePower(
  record: { enabled: boolean },
  save: (enabled: boolean) => Promise<unknown>,
) {
  const [flip, setFlip] = useState<{ of: unknown; enabled: boolean }>();
  const [isSaving, setIsSaving] = useState(false);

  async function switchTo(enabled: boolean) {
    setFlip({ of: record, enabled });
    setIsSaving(true);
    try {
      await save(enabled).finally(() => setIsSaving(false));
    } catch (error) {
      setFlip(undefined);
      throw error;
    }
  }

  return {
    value: (flip?.of === record ? flip : record).enabled,
    disabled: isSaving,
    onChange: (enabled: boolean) => attempt(() => switchTo(enabled)),
  };
}
