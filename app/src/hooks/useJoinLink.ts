import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseServerAddress } from '../api/serverAddress';
import { showToast } from '../components/ui';
import { useAppLink } from '../navigation/AppLinks';

const joinParams = z.object({ server: z.string() });

/** Takes an invitation's link. Anyone can write one, so its address is never used unasked. */
export function useJoinLink(onLink: (serverUrl: string) => void) {
  const { t } = useTranslation();
  useAppLink({ Join: 'join' }, ({ params }) => {
    const serverUrl = parseServerAddress(joinParams.safeParse(params).data?.server ?? '');
    if (serverUrl) {
      onLink(serverUrl);
    } else {
      showToast({
        tone: 'warning',
        title: t('signIn.join.brokenTitle'),
        message: t('signIn.join.brokenMessage'),
      });
    }
  });
}
