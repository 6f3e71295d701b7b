import type { Member, MemberQuery } from '@domain/api/members';
import type { Team } from '@domain/api/teams';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/members';
import type { Paged } from '../../../api/results';
import { useAddTeamMember } from '../../../api/teams';
import { PlusIcon } from '../../../components/icons';
import {
  attempt,
  ListCard,
  MenuRow,
  PickerSheet,
  RowsCard,
  SectionHeader,
  serverOptions,
  TextLink,
} from '../../../components/ui';
import { describeRoleAndTeams } from '../../../utils';
import { TeamMemberRow } from './TeamMemberRow';

interface Props {
  team: Team;
  list: Paged<Member>;
  canManage: boolean;
}

const newcomersTo = (teamId: string) =>
  serverOptions(
    useMembers,
    (q): MemberQuery => ({ q, notInTeamId: teamId, status: ['active', 'invited'] }),
    member => ({
      value: member.id,
      label: member.displayName,
      detail: describeRoleAndTeams(member),
    }),
  );

export function TeamMembers({ team, list, canManage }: Props) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const [addMember] = useAddTeamMember();
  const [invited, active] = partition(list.items, ({ status }) => status === 'invited');
  const toRow = (member: Member) => (
    <TeamMemberRow key={member.id} team={team} member={member} canRemove={canManage} />
  );

  return (
    <>
      <SectionHeader
        title={t('teams.detail.members')}
        count={team.memberCount}
        action={
          canManage && (
            <TextLink
              icon={PlusIcon}
              label={t('teams.detail.add')}
              onPress={() => setAdding(true)}
            />
          )
        }
      />
      <ListCard
        list={list.hasMore ? list : { ...list, items: active }}
        emptyMessage={t('teams.detail.noMembers')}
      >
        {active.map(toRow)}
        {list.hasMore && (
          <MenuRow
            label={t('teams.detail.moreMembers')}
            disabled={list.isLoadingMore}
            onPress={list.loadMore}
          />
        )}
      </ListCard>
      {invited.length > 0 && (
        <>
          <SectionHeader title={t('teams.detail.invited')} count={invited.length} />
          <RowsCard>{invited.map(toRow)}</RowsCard>
        </>
      )}
      <PickerSheet
        visible={isAdding}
        title={t('teams.detail.add')}
        options={newcomersTo(team.id)}
        chosen={[]}
        onChoose={([choice]) =>
          choice && attempt(() => addMember({ teamId: team.id, memberId: choice.value }))
        }
        onClose={() => setAdding(false)}
      />
    </>
  );
}
