import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../overlay/Dialog';

interface Props {
  hasChanges: boolean;
  /** For a save that leaves the screen before `hasChanges` can be drawn again. */
  isSaved?: RefObject<boolean>;
}

/** Each sheet of a screen has a guard, and all of them hear of one attempt to leave. */
const askedAbout = new WeakSet<NavigationAction>();

/** Asks before its screen is left with changes that would be lost. */
export function LeaveGuard({ hasChanges, isSaved }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSaved?.current) {
      navigation.dispatch(action);
    } else if (!askedAbout.has(action)) {
      askedAbout.add(action);
      setLeaving(action);
    }
  });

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
