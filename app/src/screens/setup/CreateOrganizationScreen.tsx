import type { Me } from '@domain/api/accounts';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { BanIcon } from '../../components/icons';
import { Notice, showFailure, showToast, TextLink } from '../../components/ui';
import { useSessionActions } from '../../hooks/useSessionActions';
import { OrganizationForm } from './components/OrganizationForm';
import { SetupFrame } from './components/SetupFrame';

interface Props {
  account: Me;
}

export function CreateOrganizationScreen({ account }: Props) {
  const { email, memberships, canCreateOrganization } = account;
  const { t } = useTranslation();
  const { reloadAccount } = useSessionActions();

  async function checkAgain() {
    try {
      if (isEqual(await reloadAccount(), account)) {
        showToast({
          tone: 'brand',
          title: t('onboarding.waiting.noneTitle'),
          message: t('onboarding.waiting.noneMessage', { email }),
        });
      }
    } catch (error) {
      showFailure(error, checkAgain, t('onboarding.waiting.checkFailed'));
    }
  }

  const stage = canCreateOrganization ? 'create' : 'waiting';
  return (
    <SetupFrame
      title={t(`onboarding.${stage}.title`)}
      subtitle={t(`onboarding.${stage}.subtitle`, { email })}
    >
      {memberships.map(({ id, organization }) => (
        <Notice
          key={id}
          icon={BanIcon}
          message={t('onboarding.waiting.deactivated', { organization: organization.name })}
        />
      ))}
      {canCreateOrganization && <OrganizationForm />}
      <TextLink label={t('onboarding.waiting.checkAgain')} onPress={checkAgain} />
    </SetupFrame>
  );
}
