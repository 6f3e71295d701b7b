import type { Report } from '@domain/api/reports';
import { MINUTE } from '@domain/durations';
import { orderStatuses } from '@domain/vocabulary';
import { keyBy, orderBy, sumBy, without } from 'es-toolkit';
import {
  countByAsset,
  countByAssignee,
  countByRule,
  nameAssets,
  nameMembers,
  nameRules,
  type Tally,
} from '../../store/queries/report-rankings';
import { completedIn, meanMinutes, openedIn, reactive, unfinished, type Subject } from './subject';

const MOST_RANKED = 10;

const idOf = ({ id }: { id: string }): string => id;

async function rank<Counted extends Tally, Named extends { id: string }>(
  tallies: Counted[],
  name: (ids: string[]) => Promise<Named[]>,
): Promise<(Counted & Named)[]> {
  const top = orderBy(tallies, ['count', 'id'], ['desc', 'asc']).slice(0, MOST_RANKED);
  const names = await name(top.map(idOf));
  return top.flatMap(tally =>
    names.filter(({ id }) => id === tally.id).map(named => ({ ...tally, ...named })),
  );
}

export async function reportFailures({
  db,
  period,
  match,
  orders,
}: Subject): Promise<Pick<Report, 'timeBetweenFailures' | 'assets'>> {
  const status = without(orderStatuses, 'cancelled');
  const failures = { ...openedIn(period), ...reactive, status, hasAsset: true };
  const byAsset = await countByAsset(db, await match(failures));
  const count = sumBy(byAsset, asset => asset.count);
  const span = sumBy(byAsset, asset => asset.span);
  const ranked = await rank(byAsset, ids => nameAssets(db, ids));
  return {
    timeBetweenFailures: {
      minutes: meanMinutes(span, count - byAsset.length),
      ...orders(count, failures),
    },
    assets: ranked.map(asset => ({
      ...asset,
      minutesBetween: meanMinutes(asset.span, asset.count - 1),
      ...orders(asset.count, { ...failures, assetId: [asset.id] }),
    })),
  };
}

export async function reportRules({
  db,
  period,
  match,
  orders,
}: Subject): Promise<Report['rules']> {
  const opened = openedIn(period);
  const ranked = await rank(await countByRule(db, await match(opened)), ids => nameRules(db, ids));
  return ranked.map(rule => ({ ...rule, ...orders(rule.count, { ...opened, ruleId: [rule.id] }) }));
}

export async function reportMembers({
  db,
  period,
  match,
  orders,
}: Subject): Promise<Report['members']> {
  const completed = completedIn(period);
  const inHand = keyBy(await countByAssignee(db, await match(unfinished)), idOf);
  const done = keyBy(await countByAssignee(db, await match(completed)), idOf);
  const members = await nameMembers(db, Object.keys({ ...inHand, ...done }));
  const loads = members.map(({ id, name }) => ({
    id,
    name,
    unfinished: orders(inHand[id]?.count ?? 0, { ...unfinished, assigneeId: [id] }),
    completed: orders(done[id]?.count ?? 0, { ...completed, assigneeId: [id] }),
    minutesWorked: (done[id]?.timeWorked ?? 0) / MINUTE,
  }));
  return orderBy(
    loads,
    [load => load.unfinished.count + load.completed.count, 'name'],
    ['desc', 'asc'],
  );
}
