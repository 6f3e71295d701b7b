import type { Db } from '../db';
import {
  flag,
  index,
  instant,
  integer,
  member,
  nullable,
  owned,
  reference,
  serialKey,
  table,
  text,
  textKey,
} from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'organizations', {
    id: textKey,
    name: text,
    timeZone: text,
    revision: 'bigint not null default 0',
    createdAt: instant,
  }).execute();

  await table(db, 'members', {
    ...owned,
    authUserId: nullable(reference('accounts')),
    email: text,
    displayName: text,
    foldedName: text,
    role: text,
    status: text,
    alertMail: `${flag} default 1`,
    createdAt: instant,
  }).execute();
  await index(db, 'members', ['orgId', 'email']).unique().execute();
  await index(db, 'members', ['orgId', 'foldedName', 'id']).execute();
  await index(db, 'members', ['authUserId']).execute();

  await table(db, 'teams', {
    ...owned,
    name: text,
    foldedName: text,
    description: text,
    trade: `${text} default 'general'`,
    archivedAt: nullable(instant),
    lastRoundRobinOrder: `${integer} default 0`,
    createdAt: instant,
  }).execute();
  await index(db, 'teams', ['orgId', 'foldedName']).unique().execute();

  await table(db, 'teamMembers', {
    teamId: reference('teams'),
    memberId: reference('members'),
    roundRobinOrder: integer,
  })
    .addPrimaryKeyConstraint('teamMembers_key', ['teamId', 'memberId'])
    .execute();
  await index(db, 'teamMembers', ['memberId']).execute();

  await table(db, 'invitations', {
    ...owned,
    memberId: text,
    email: text,
    role: text,
    invitedBy: reference('members'),
    status: text,
    expiresAt: instant,
    sentCount: integer,
    isLatest: flag,
    createdAt: instant,
  }).execute();
  await index(db, 'invitations', ['email', 'orgId']).execute();
  await index(db, 'invitations', ['memberId']).unique().execute();
  await index(db, 'invitations', ['orgId', 'createdAt', 'id']).execute();

  await table(db, 'invitationTeams', {
    invitationId: reference('invitations'),
    teamId: reference('teams'),
  })
    .addPrimaryKeyConstraint('invitationTeams_key', ['invitationId', 'teamId'])
    .execute();

  await table(db, 'auditEntries', {
    sequence: serialKey(db),
    orgId: owned.orgId,
    actorId: member,
    subject: text,
    subjectId: text,
    subjectName: text,
    foldedSubjectName: text,
    action: text,
    changes: text,
    at: instant,
  }).execute();
  await index(db, 'auditEntries', ['orgId', 'sequence']).execute();

  await table(db, 'outbox', {
    sequence: serialKey(db),
    isAlert: flag,
    memberId: `${nullable(reference('members'))} on delete cascade`,
    to: text,
    subject: text,
    text,
    html: text,
    failures: integer,
    dueAt: instant,
    queuedAt: instant,
  }).execute();
  await index(db, 'outbox', ['isAlert', 'sequence', 'dueAt']).execute();
}
