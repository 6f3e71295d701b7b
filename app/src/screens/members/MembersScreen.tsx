import type { Member } from '@domain/api/members';
import { type MemberStatus, type Role, roles } from '@domain/vocabulary';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members';
import { UserRoundIcon, UserRoundPlusIcon } from '../../components/icons';
import { teamOptions } from '../../components/pickers';
import {
  Button,
  CardBones,
  Counts,
  enumOptions,
  ListScreen,
  useListControls,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MemberCard } from './components/MemberCard';
import { QuickActions } from './components/QuickActions';

const STATUSES = ['active', 'invited', 'deactivated'] as const;

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chosen, setChosen] = useState<Member>();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const controls = useListControls<'status' | 'role' | 'teamId'>();
  const list = useMembers({
    q: controls.q,
    status: controls.values<MemberStatus>('status'),
    role: controls.values<Role>('role'),
    teamId: controls.values('teamId'),
  });
  const counts = list.data?.counts;
  const phrases = STATUSES.map(
    status => !!counts?.[status] && t(`members.counts.${status}`, { count: counts[status] }),
  );

  const openMenu = useCallback((member: Member) => {
    setChosen(member);
    setMenuOpen(true);
  }, []);

  return (
    <>
      <ListScreen
        title={t('members.title')}
        actions={
          <Button
            size="small"
            icon={UserRoundPlusIcon}
            label={t('members.invite.open')}
            onPress={() => navigation.navigate('InviteForm')}
          />
        }
        controls={controls}
        searchPlaceholder={t('members.search')}
        filters={[
          {
            key: 'status',
            label: t('members.status'),
            options: enumOptions('memberStatus', STATUSES),
          },
          { key: 'role', label: t('members.role'), options: enumOptions('role', roles) },
          { key: 'teamId', label: t('members.team'), options: teamOptions },
        ]}
        summary={<Counts phrases={phrases} />}
        list={list}
        gap="sm"
        keyOf={member => member.id}
        renderItem={member => <MemberCard member={member} onPress={openMenu} />}
        bones={<CardBones />}
        empty={{
          icon: UserRoundIcon,
          title: t('members.emptyTitle'),
          message: t('members.emptyMessage'),
        }}
      />
      {chosen && (
        <QuickActions
          key={chosen.id}
          member={list.items.find(member => member.id === chosen.id) ?? chosen}
          isMenuOpen={isMenuOpen}
          onCloseMenu={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
