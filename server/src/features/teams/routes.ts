import { archivableQuery } from '@domain/api/archiving';
import { id, idParams } from '@domain/api/fields';
import {
  newTeamMemberSchema,
  newTeamSchema,
  teamEditSchema,
  teamPageSchema,
  teamSchema,
} from '@domain/api/teams';
import { z } from 'zod';
import {
  answerCreated,
  answerNothing,
  createdResponses,
  type Routes,
} from '../../platform/routing';
import { listTeams, readTeam } from './read-teams';
import { createTeam, editTeam } from './save-team';
import { addTeamMember, removeTeamMember } from './team-membership';

export const teamRoutes: Routes = api => {
  api.get('/teams', {
    config: { access: 'member' },
    schema: {
      summary: 'List teams by name',
      querystring: archivableQuery,
      response: { 200: teamPageSchema },
    },
    handler: ({ view, query }) => view(listTeams, query),
  });

  api.post('/teams', {
    config: { access: 'manageTeams' },
    schema: {
      summary: 'Create a team',
      body: newTeamSchema,
      response: createdResponses(teamSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createTeam, body)),
  });

  api.get('/teams/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a team', params: idParams, response: { 200: teamSchema } },
    handler: ({ view, params }) => view(readTeam, params.id),
  });

  api.patch('/teams/:id', {
    config: { access: 'manageTeams' },
    schema: {
      summary: 'Edit, archive or restore a team',
      params: idParams,
      body: teamEditSchema,
      response: { 200: teamSchema },
    },
    handler: ({ change, params, body }) => change(editTeam, params.id, body),
  });

  api.post('/teams/:id/members', {
    config: { access: 'manageTeams' },
    schema: {
      summary: 'Add a member to a team',
      params: idParams,
      body: newTeamMemberSchema,
      response: { 200: teamSchema },
    },
    handler: ({ change, params, body }) => change(addTeamMember, params.id, body.memberId),
  });

  api.delete('/teams/:id/members/:memberId', {
    config: { access: 'manageTeams' },
    schema: {
      summary: 'Remove a member from a team, which takes back their live orders',
      params: idParams.extend({ memberId: id }),
      response: { 204: z.undefined() },
    },
    handler: ({ change, params }, reply) =>
      answerNothing(reply, change(removeTeamMember, params.id, params.memberId)),
  });
};
