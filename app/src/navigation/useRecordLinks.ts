import { StackActions } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../components/ui';
import { useMemberships, useOrganization, useServerUrl } from '../hooks/useSession';
import { useSessionActions } from '../hooks/useSessionActions';
import { useSwitchWarning } from '../hooks/useSwitchWarning';
import { useAppLink } from './AppLinks';
import { features } from './features';
import { useAppNavigation } from './useAppNavigation';

const paths = Object.fromEntries(
  features.flatMap(feature => Object.entries<string>(feature.links ?? {})),
);

const recordLink = z.object({
  id: z.uuid(),
  org: z.uuid().optional(),
  /** A host, which is only ever shown. A server can have several, so `org` decides. */
  server: z
    .string()
    .regex(/^[\w.:[\]-]{1,100}$/)
    .optional(),
});

/** Opens a linked record over whatever is showing, so that a half-filled form survives. */
export function useRecordLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const current = useOrganization();
  const memberships = useMemberships();
  const ownHost = useServerUrl()?.split('/')[2] ?? '';
  const { switchOrganization } = useSessionActions();
  const switchWarning = useSwitchWarning();

  function moveTo({ id, name }: typeof current, putBack: () => void) {
    const move = () => {
      putBack();
      switchOrganization(id);
    };
    // Switching closes every screen over the tabs, and one of them may hold unsaved text.
    const closing = navigation.getState().index > 0 && t('navigation.link.switchCloses');
    const message = compact([closing, switchWarning]).join(' ');
    if (!message) {
      return move();
    }
    showToast({
      tone: 'brand',
      title: t('navigation.link.belongsTo', { name }),
      message,
      action: { label: t('navigation.link.switch'), onPress: move },
    });
  }

  useAppLink(paths, ({ name, params, putBack }) => {
    const { data } = recordLink.safeParse(params);
    if (!data) {
      return;
    }
    const { id, org = current.id, server = ownHost } = data;
    const owner = memberships.find(({ organization }) => organization.id === org)?.organization;
    if (org === current.id) {
      navigation.dispatch(StackActions.push(name, { id }));
    } else if (owner) {
      moveTo(owner, putBack);
    } else {
      const foreign = server === ownHost ? 'otherOrganisation' : 'otherServer';
      showToast({
        tone: 'warning',
        title: t(`navigation.link.${foreign}.title`),
        message: t(`navigation.link.${foreign}.message`, { server, ownHost }),
      });
    }
  });
}
