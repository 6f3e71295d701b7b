import { range } from 'es-toolkit';
import { applyChange, countsAfter } from './notificationOverlays';

const inbox = range(9).map(place => ({
  id: `n${place}`,
  createdAt: 100 - place,
  read: place % 3 === 0,
}));
const count = items => ({ total: items.length, unread: items.filter(item => !item.read).length });
const loadedOf = items => items.filter(item => item.createdAt > 95);

const changes = ['read', 'unread', 'deleted'].flatMap(action => [
  { action, ids: ['n0', 'n1'] },
  { action, upTo: 99, exceptIds: ['n2'] },
  { action, upTo: 100, onlyUnread: true },
]);

test('counts from the first page match the whole list after any two changes', () => {
  for (const pair of changes.flatMap(first => changes.map(second => [first, second]))) {
    expect(countsAfter(count(inbox), loadedOf(inbox), pair)).toEqual(
      count(pair.reduce(applyChange, inbox)),
    );
  }
});

test('a change whose reply was lost is not counted twice', () => {
  for (const change of changes) {
    const onServer = applyChange(inbox, change);
    expect(countsAfter(count(onServer), loadedOf(onServer), [change])).toEqual(count(onServer));
  }
});
