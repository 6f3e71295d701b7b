import { type CopyRequest, copyResultSchema } from '@domain/api/rule-copies';
import { backtestSchema, type RuleTest, verdictSchema } from '@domain/api/rule-trials';
import {
  type NewRule,
  type RuleCondition,
  rulePageSchema,
  type RulePatch,
  type RuleQuery,
  ruleSchema,
} from '@domain/api/rules';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

const RULES = '/workflow-rules';

export const useRules = defineList({
  name: 'rules',
  request: (query: RuleQuery) => ({ path: RULES, query }),
  reply: rulePageSchema,
  shows: ['rules', 'assets', 'sensors', 'teams', 'alerts'],
});

export const useRule = defineQuery({
  name: 'rule',
  request: (id: string) => ({ path: `${RULES}/${id}` }),
  reply: ruleSchema,
  shows: ['rules'],
});

export const useCreateRule = defineMutation({
  name: 'createRule',
  request: (body: NewRule) => ({ method: 'POST', path: RULES, body }),
  reply: ruleSchema,
  changes: ['rules'],
});

export const useEditRule = defineMutation({
  name: 'editRule',
  request: ({ id, ...body }: RulePatch & { id: string }) => ({
    method: 'PATCH',
    path: `${RULES}/${id}`,
    body,
  }),
  reply: ruleSchema,
  changes: ['rules', 'alerts'],
});

export const useTestRule = defineMutation({
  name: 'testRule',
  request: ({ id, ...body }: RuleTest & { id?: string }) => ({
    method: 'POST',
    path: id ? `${RULES}/${id}/test` : `${RULES}/test`,
    body,
  }),
  reply: verdictSchema,
  changes: [],
});

export const useBacktest = defineQuery({
  name: 'backtest',
  request: (body: RuleCondition & { limit: number }) => ({
    method: 'POST',
    path: `${RULES}/backtest`,
    body,
  }),
  reply: backtestSchema,
  shows: ['sensors'],
});

type Copying = CopyRequest & { id: string };

export const useCopyPreview = defineQuery({
  name: 'copyPreview',
  request: ({ id, ...body }: Copying) => ({
    method: 'POST',
    path: `${RULES}/${id}/copy`,
    body: { ...body, dryRun: true },
  }),
  reply: copyResultSchema,
  shows: ['assets', 'sensors'],
});

export const useCopyRule = defineMutation({
  name: 'copyRule',
  request: ({ id, ...body }: Copying) => ({ method: 'POST', path: `${RULES}/${id}/copy`, body }),
  reply: copyResultSchema,
  changes: ['rules'],
});
