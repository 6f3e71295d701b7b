import { foldCase } from '@domain/fold-case';
import type { Row } from '../../store/db';

/** Until someone gives a name, they go by the first part of their address. */
export function memberName(
  email: string,
  displayName = email.slice(0, email.indexOf('@')),
): Pick<Row<'members'>, 'displayName' | 'foldedName'> {
  return { displayName, foldedName: foldCase(displayName) };
}
