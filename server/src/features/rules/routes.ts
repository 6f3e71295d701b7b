import { idParams } from '@domain/api/fields';
import { copyRequestSchema, copyResultSchema } from '@domain/api/rule-copies';
import {
  backtestRequestSchema,
  backtestSchema,
  ruleTestSchema,
  verdictSchema,
} from '@domain/api/rule-trials';
import {
  newRuleSchema,
  rulePageSchema,
  rulePatchSchema,
  ruleQuery,
  ruleSchema,
} from '@domain/api/rules';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { backtestRule } from './backtest-rule';
import { copyRule, planCopies } from './copy-rule';
import { createRule } from './create-rule';
import { editRule } from './edit-rule';
import { listRules, readRule } from './read-rules';
import { testRule, testSavedRule } from './test-rule';

const config = { access: 'manageRules' } as const;

export const ruleRoutes: Routes = api => {
  api.get('/workflow-rules', {
    config,
    schema: {
      summary: 'List rules, asset by asset',
      querystring: ruleQuery,
      response: { 200: rulePageSchema },
    },
    handler: ({ view, query }) => view(listRules, query),
  });

  api.post('/workflow-rules', {
    config,
    schema: {
      summary: 'Create a rule',
      body: newRuleSchema,
      response: createdResponses(ruleSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createRule, body)),
  });

  api.get('/workflow-rules/:id', {
    config,
    schema: { summary: 'Read a rule', params: idParams, response: { 200: ruleSchema } },
    handler: ({ view, params }) => view(readRule, params.id),
  });

  api.patch('/workflow-rules/:id', {
    config,
    schema: {
      summary: 'Edit, switch, archive or restore a rule',
      params: idParams,
      body: rulePatchSchema,
      response: { 200: ruleSchema },
    },
    handler: ({ change, params, body }) => change(editRule, params.id, body),
  });

  api.post('/workflow-rules/test', {
    config,
    schema: {
      summary: 'Check an unsaved rule against the latest reading',
      body: ruleTestSchema,
      response: { 200: verdictSchema },
    },
    handler: ({ view, body }) => view(testRule, body),
  });

  api.post('/workflow-rules/:id/test', {
    config,
    schema: {
      summary: 'Check a rule, with any unsaved changes, against the latest reading',
      params: idParams,
      body: rulePatchSchema.nullish(),
      response: { 200: verdictSchema },
    },
    handler: ({ view, params, body }) => view(testSavedRule, params.id, body),
  });

  api.post('/workflow-rules/backtest', {
    config,
    schema: {
      summary: 'List the alerts that a condition would have raised',
      body: backtestRequestSchema,
      response: { 200: backtestSchema },
    },
    handler: ({ view, body }) => view(backtestRule, body),
  });

  api.post('/workflow-rules/:id/copy', {
    config,
    schema: {
      summary: 'Copy a rule to the other assets of a category or site',
      params: idParams,
      body: copyRequestSchema,
      response: { 200: copyResultSchema },
    },
    handler: ({ view, change, params, body }) =>
      body.dryRun ? view(planCopies, params.id, body) : change(copyRule, params.id, body),
  });
};
