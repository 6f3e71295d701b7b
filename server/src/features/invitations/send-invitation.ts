import { INVITATION_DAYS, MOST_INVITATION_SENDS, type Invitation } from '@domain/api/invitations';
import { DAY } from '@domain/durations';
import { capitalize } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import { spendQuota, type Quota } from '../../platform/quota';
import { Refusal } from '../../platform/refusal';
import type { MemberChange, MemberView } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectInvitationTeams } from '../../store/queries/invitations';
import { getOrganization } from '../../store/queries/organizations';
import { updateRow } from '../../store/rows';
import { appLink } from '../app-links/app-link';
import type { Letter } from '../mail/letter';
import { queueMail } from '../mail/queue-mail';
import { readInvitation } from './read-invitations';
import { requirePending } from './require-pending';

const invitationMails: Quota = {
  key: 'invitation-mails',
  limit: 500,
  window: DAY,
  description: 'invitation mails a day on one server',
};

async function invitationLetter(
  { db, orgId, caller, settings }: MemberView,
  invitation: Row<'invitations'>,
): Promise<Letter> {
  const organization = await getOrganization(db, orgId);
  const teams = await selectInvitationTeams(db, [invitation.id]);
  const place = [capitalize(invitation.role), ...teams.map(team => team.name)].join(' · ');
  return {
    subject: `Join ${organization.name} on Wrenchline`,
    paragraphs: [
      `${caller.displayName} has invited you to ${organization.name}, which keeps its maintenance work in the Wrenchline app.`,
      `To accept, sign in to the app with this e-mail address within ${INVITATION_DAYS} days.`,
    ],
    facts: [
      ['Your role', place],
      ['Server address', settings.publicUrl],
    ],
    link: { label: 'Open the invitation', url: appLink({ settings }, 'join') },
    footnote: 'If you were not expecting this, you can ignore it.',
  };
}

/** Each send starts the time to accept afresh, so it also revives an expired invitation. */
export async function sendInvitation(change: MemberChange, id: string): Promise<Invitation> {
  const { db, now } = change;
  const invitation = await requireOwned(change, 'invitations', id);
  requirePending(invitation.status);
  if (invitation.sentCount >= MOST_INVITATION_SENDS) {
    throw new Refusal(
      429,
      'send_limit',
      `An invitation can be sent ${MOST_INVITATION_SENDS} times. Revoke it, check the address and invite again.`,
    );
  }

  await spendQuota(db, invitationMails, now);
  await updateRow(db, 'invitations', id, {
    sentCount: invitation.sentCount + 1,
    expiresAt: now + INVITATION_DAYS * DAY,
  });
  await queueMail(change, {
    to: invitation.email,
    memberId: invitation.memberId,
    ...(await invitationLetter(change, invitation)),
  });
  change.announce({ type: 'changed', resource: 'members' });
  return readInvitation(change, id);
}
