import { newRuleSchema, ruleSchema } from '@domain/api/rules';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createRule } from './create-rule';

export const ruleRoutes: Routes = api => {
  api.post('/workflow-rules', {
    config: { access: 'manageRules' },
    schema: {
      summary: 'Create a rule',
      body: newRuleSchema,
      response: createdResponses(ruleSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createRule, body)),
  });
};
