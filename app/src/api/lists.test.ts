import { act } from '@testing-library/react-native';
import { rangeRight } from 'es-toolkit';
import { addCrew } from '../../dev/jest/crew';
import { rig } from '../../dev/jest/rig';
import { TestPhone, until } from '../../dev/jest/TestPhone';
import { useWorkOrders } from '../hooks/useWorkOrders';
import { notificationChange } from '../redux/queue/kinds/notificationChange';
import { useServerNotifications } from './notifications';
import { useServerOrders } from './workOrders';

const LENGTH = 29;

/** Waits for the socket first, since its opening has every list fetched again. */
async function openList(person, useList, query) {
  const phone = await TestPhone.of(person);
  await until(() => expect(phone.state.connection.isLive).toBe(true));
  const list = phone.mount(useList, { ...query, limit: 2 }).result;
  await until(() => expect(list.current.items).toHaveLength(2));
  return { phone, list, view: ({ id }) => act(() => list.current.onView([id])) };
}

async function readToEnd({ list, view }) {
  for (let length = 2; length < LENGTH; length += 2) {
    await until(() => expect(list.current.items).toHaveLength(length));
    view(list.current.items.at(-1));
    act(() => list.current.loadMore());
  }
  await until(() => expect(list.current.items).toHaveLength(LENGTH));
  view(list.current.items.at(-1));
}

/** Open orders, newest first and two to a page. */
async function openOrders(count) {
  const crew = await addCrew(count);
  const { phone, list, view } = await openList(rig.org.admin, useWorkOrders, { status: ['open'] });
  return {
    ...crew,
    phone,
    list,
    view,
    order: number => crew.orders[number - 1],
    numbers: () => list.current.items.map(({ number }) => number),
    assigneeOf: number => list.current.items.find(row => row.number === number)?.assigneeName,
  };
}

async function scrollToEnd() {
  const opened = await openOrders(LENGTH);
  await readToEnd(opened);
  return opened;
}

const PAGE_REQUEST = /limit=2\b/;

const takePageRequests = () =>
  rig.server.requests.splice(0).filter(line => PAGE_REQUEST.test(line)).length;

test('a list is read to its end with one request a page', async () => {
  const { list, numbers } = await scrollToEnd();
  expect(numbers()).toEqual(rangeRight(1, LENGTH + 1));
  expect(list.current.hasMore).toBe(false);
  expect(takePageRequests()).toBe(15);
});

test('far down, an update renews the rows in view and the totals, and skips the pages between', async () => {
  const { list, numbers, order, cancel } = await scrollToEnd();
  takePageRequests();

  await cancel(order(2));

  await until(() => expect(numbers()).toEqual([...rangeRight(3, LENGTH + 1), 1]));
  await until(() => expect(list.current.data.total).toBe(LENGTH - 1));
  expect(takePageRequests()).toBeLessThanOrEqual(8);
});

test('rows that changed out of sight are renewed on the way back up, with none lost', async () => {
  const { list, numbers, order, view, cancel, handToAiko, assigneeOf } = await scrollToEnd();
  await handToAiko(order(15));
  await cancel(order(16));
  await until(() => expect(list.current.data.total).toBe(LENGTH - 1));

  view(order(15));

  await until(() => expect(assigneeOf(15)).toBe('Aiko Mori'));
  expect(numbers()).toEqual(rangeRight(9, LENGTH + 1).filter(number => number !== 16));
});

test('back at the top, the rows are current with no request, and a pull fetches only the head', async () => {
  const { list, numbers, order, view } = await scrollToEnd();
  await rig.org.addOrder();
  await until(() => expect(list.current.data.total).toBe(LENGTH + 1));

  rig.server.faults.add('delay');
  view(order(LENGTH));
  await until(() => expect(numbers()[0]).toBe(LENGTH + 1));
  rig.server.faults.clear();

  await list.current.refresh();
  takePageRequests();
  await list.current.refresh();
  expect(takePageRequests()).toBe(4);
});

test('with no signal, the rows that were scrolled past stay', async () => {
  const { phone, numbers, order, view } = await scrollToEnd();
  rig.server.faults.add('offline');
  await until(() => expect(phone.state.connection.isOnline).toBe(false));

  view(order(15));
  await phone.changeAsShown(order(15), 'cancelled', 'Not needed');

  await until(() => expect(numbers()).toHaveLength(LENGTH - 1));
  expect(numbers()).not.toContain(15);
});

test('an update that failed is still made when the next page is asked for first', async () => {
  const { orders, cancel } = await addCrew(5);
  // With no socket, no hint can make up for the update.
  rig.server.faults.add('fail', { on: /^GET \/live/ });
  const phone = await TestPhone.of(rig.org.admin);
  const list = phone.mount(useWorkOrders, { limit: 2, status: ['open'] }).result;
  await until(() => expect(list.current.items).toHaveLength(2));
  await cancel(orders[4]);
  rig.server.faults.add('fail', { on: PAGE_REQUEST, times: 1 });
  await act(() => list.current.refresh());

  await until(() => {
    list.current.loadMore();
    expect(list.current.items.length).toBeGreaterThan(2);
  });

  expect(list.current.items.slice(0, 4)).toMatchObject([4, 3, 2, 1].map(number => ({ number })));
});

test('a page that was on its way does not undo a change that overtook it', async () => {
  const { phone, list, numbers, order } = await openOrders(4);
  takePageRequests();
  rig.server.faults.add('delay', { on: PAGE_REQUEST });
  act(() => list.current.loadMore());
  await until(() => expect(takePageRequests()).toBe(1));
  await phone.changeAsShown(order(4), 'cancelled', 'Not needed');
  await phone.hasSentAll();

  rig.server.faults.clear();
  rig.server.faults.add('delay', { on: PAGE_REQUEST });

  await until(() => expect(numbers()).toContain(1));
  expect(numbers()).toEqual([3, 2, 1]);
  const saved = phone.state.cache.entries[useServerOrders.keyOf({ limit: 2, status: ['open'] })];
  expect(saved.data.pages[0].items[0]).toMatchObject({ number: 4, status: 'cancelled' });
});

test('"Mark all read" reaches the rows that were scrolled past', async () => {
  const { tomas } = await addCrew(LENGTH);
  const { phone, list, view } = await openList(tomas, useServerNotifications);
  await readToEnd({ list, view });
  const upTo = list.current.items[0].createdAt;

  await phone.store.dispatch(notificationChange.enqueue({ action: 'read', upTo }));
  await phone.hasSentAll();

  await until(() => expect(list.current.items.filter(row => row.read)).toHaveLength(LENGTH));
});
