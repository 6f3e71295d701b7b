import type { AnswerValue, OrderStep, Step } from '../api/checklists';

export function fails({ min, max }: Pick<Step, 'min' | 'max'>, value?: AnswerValue): boolean {
  if (typeof value !== 'number') return value === false;
  return value < (min ?? -Infinity) || value > (max ?? Infinity);
}

export function isAnswered({ answer }: OrderStep): boolean {
  return answer !== null && answer.value !== null;
}

/** What stands in the way of completing. A failed step doesn't: its follow-up carries it on. */
export function stepsToAnswer(steps: OrderStep[]): OrderStep[] {
  return steps.filter(step => step.required && !isAnswered(step));
}
