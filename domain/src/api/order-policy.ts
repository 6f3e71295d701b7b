import { z } from 'zod';
import { assignModes, priorities } from '../vocabulary';
import { growingEnum, id } from './fields';

/** What a rule and a schedule alike say about the orders that they open. */
export const newOrderPolicy = {
  priority: z.enum(priorities),
  teamId: id,
  assignMode: z.enum(assignModes),
  fixedMemberId: id.nullish(),
  checklistId: id.nullish(),
};

export const orderPolicy = {
  priority: growingEnum(priorities),
  teamId: id,
  teamName: z.string(),
  assignMode: growingEnum(assignModes),
  fixedMemberId: id.nullable(),
  fixedMemberName: z.string().nullable(),
  checklistId: id.nullable(),
  checklistName: z.string().nullable(),
};
