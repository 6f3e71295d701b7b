import type { Membership } from '@domain/api/accounts';
import { can } from '@domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArrowDownUpIcon,
  Building2Icon,
  KeyRoundIcon,
  MailOpenIcon,
  UserRoundIcon,
  WorkflowIcon,
} from '../../../components/icons';
import { timeZoneLabel } from '../../../components/pickers';
import { MenuRow, type Option, PickerSheet, RowsCard } from '../../../components/ui';
import { useAccount, useMember, useMemberships } from '../../../hooks/useSession';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { useSwitchWarning } from '../../../hooks/useSwitchWarning';
import { enumLabel } from '../../../i18n';
import { useAppNavigation, useOpenTab } from '../../../navigation/useAppNavigation';

const toOption = ({ organization, role }: Membership): Option => ({
  value: organization.id,
  label: organization.name,
  detail: enumLabel('role', role),
});

export function OrganizationSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const member = useMember();
  const memberships = useMemberships();
  const invitations = useAccount()?.invitations.filter(({ status }) => status === 'pending');
  const { switchOrganization } = useSessionActions();
  const switchWarning = useSwitchWarning();
  const [isSwitching, setSwitching] = useState(false);
  const { organization, role } = member;
  const canEdit = can(role, 'manageOrganization');

  return (
    <>
      <RowsCard>
        <MenuRow
          icon={Building2Icon}
          label={organization.name}
          detail={t('settings.organization.namedTimeZone', {
            zone: timeZoneLabel(organization.timeZone),
          })}
          opens={canEdit}
          onPress={canEdit ? () => navigation.navigate('OrganizationForm') : undefined}
        />
        {can(role, 'manageRules') && (
          <MenuRow
            opens
            icon={WorkflowIcon}
            label={t('workflows.title')}
            onPress={() => openTab('Workflows')}
          />
        )}
        {can(role, 'manageMembers') && (
          <MenuRow
            opens
            icon={UserRoundIcon}
            label={t('members.title')}
            onPress={() => openTab('Members')}
          />
        )}
        {can(role, 'manageIngestKeys') && (
          <MenuRow
            opens
            icon={KeyRoundIcon}
            label={t('ingestKeys.title')}
            onPress={() => navigation.navigate('IngestKeys')}
          />
        )}
        {memberships.length > 1 && (
          <MenuRow
            opens
            icon={ArrowDownUpIcon}
            label={t('settings.organization.switch')}
            onPress={() => setSwitching(true)}
          />
        )}
        {invitations?.map(invitation => (
          <MenuRow
            key={invitation.id}
            opens
            icon={MailOpenIcon}
            label={t('settings.organization.invitation', {
              organization: invitation.organizationName,
            })}
            detail={t('settings.organization.invitedBy', {
              role: enumLabel('role', invitation.role),
              name: invitation.invitedByName,
            })}
            onPress={() => navigation.navigate('AcceptInvite', { id: invitation.id })}
          />
        ))}
      </RowsCard>
      <PickerSheet
        visible={isSwitching}
        title={t('settings.organization.switch')}
        subtitle={switchWarning}
        options={memberships.map(toOption)}
        chosen={[toOption(member)]}
        onChoose={([choice]) => choice && switchOrganization(choice.value)}
        onClose={() => setSwitching(false)}
      />
    </>
  );
}
