import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../overlay/Dialog';

interface Props {
  hasChanges: boolean;
  /** For a save that leaves the screen before `hasChanges` can be drawn again. */
  isSaved?: RefObject<boolean>;
}

/** Asks before its screen is left with changes that would be lost. */
export function LeaveGuard({ hasChanges, isSaved }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) =>
    isSaved?.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  function discard() {
    setLeaving(null);
    if (leaving) {
      navigation.dispatch(leaving);
    }
  }

  return (
    <Dialog
      destructive
      visible={leaving !== null}
      title={t('kit.form.discardTitle')}
      message={t('kit.form.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('kit.form.keepEditing')}
      onConfirm={discard}
      onCancel={() => setLeaving(null)}
    />
  );
}
