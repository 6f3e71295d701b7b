import { differenceBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../redux/hooks';
import { kindOf } from '../../redux/queue/kinds';
import { selectNotSent } from '../../redux/queue/selectors';

/** Says so, on whichever screen is open, when the server turns down a queued change. */
export function useRefusalToasts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refused = useAppSelector(selectNotSent);
  const announced = useRef(refused);

  useEffect(() => {
    const [item] = differenceBy(refused, announced.current, ({ id }) => id);
    announced.current = refused;
    if (item) {
      const { title, subject = title } = kindOf(item).describe(item.payload, t);
      showToast({
        tone: item.refusal?.isConflict ? 'warning' : 'danger',
        title: t(item.refusal?.isConflict ? 'notSent.conflict' : 'notSent.title'),
        message: subject,
        action: { label: t('notSent.review'), onPress: () => navigation.navigate('NotSent') },
      });
    }
  }, [navigation, refused, t]);
}
