import { useCallback, useEffect, useState } from 'react';
import { CardBones, ErrorState, Skeleton } from '../../components/ui';
import { useAccount } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { ClosedInvitation } from './components/ClosedInvitation';
import { SetupFrame } from './components/SetupFrame';
import { CreateOrganizationScreen } from './CreateOrganizationScreen';
import { FirstInviteScreen } from './FirstInviteScreen';
import { useInvitationLink } from './useInvitationLink';

function LoadingAccount() {
  const { reloadAccount } = useSessionActions();
  const [error, setError] = useState<unknown>();
  const load = useCallback(() => {
    setError(undefined);
    reloadAccount().catch(setError);
  }, [reloadAccount]);
  useEffect(load, [load]);

  return (
    <SetupFrame>
      {error ? (
        <ErrorState error={error} onRetry={load} />
      ) : (
        <Skeleton count={2}>
          <CardBones height={140} />
        </Skeleton>
      )}
    </SetupFrame>
  );
}

/** The way into a first organisation. The account decides which screen that is. */
export function SetupScreen() {
  const account = useAccount();
  const [seenIds, setSeenIds] = useState<string[]>([]);
  useInvitationLink(() => setSeenIds([]));

  if (!account) {
    return <LoadingAccount />;
  }
  const pending = account.invitations.filter(({ status }) => status === 'pending');
  if (pending.length > 0) {
    return <FirstInviteScreen invitations={pending} />;
  }
  const closed = account.invitations.find(({ id }) => !seenIds.includes(id));
  return closed ? (
    <SetupFrame>
      <ClosedInvitation invitation={closed} onBack={() => setSeenIds([...seenIds, closed.id])} />
    </SetupFrame>
  ) : (
    <CreateOrganizationScreen account={account} />
  );
}
