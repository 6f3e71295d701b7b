import type { Member } from '@domain/api/members';
import { Avatar } from '../ui';

interface Props {
  member: Member;
}

export function MemberAvatar({ member: { displayName, status } }: Props) {
  return (
    <Avatar
      name={displayName}
      size="large"
      shape="tile"
      tone={status === 'active' ? 'brand' : 'muted'}
    />
  );
}
