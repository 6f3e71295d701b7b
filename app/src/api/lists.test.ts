import { act } from '@testing-library/react-native';
import { rangeRight } from 'es-toolkit';
import { addCrew } from '../../dev/jest/crew';
import { rig } from '../../dev/jest/rig';
import { TestPhone, until } from '../../dev/jest/TestPhone';
import { useWorkOrders } from '../hooks/useWorkOrders';

const LENGTH = 29;

/** Fifteen pages of open orders, newest first, read to the end. */
async function scrollToEnd() {
  const crew = await addCrew(LENGTH);
  const phone = await TestPhone.of(rig.org.admin);
  await until(() => expect(phone.state.connection.isLive).toBe(true));
  const { result } = phone.mount(useWorkOrders, { limit: 2, status: ['open'] });
  const order = number => crew.orders[number - 1];
  const view = ({ id }) => act(() => result.current.onView([id]));

  for (let length = 2; length < LENGTH; length += 2) {
    await until(() => expect(result.current.items).toHaveLength(length));
    view(result.current.items.at(-1));
    act(() => result.current.loadMore());
  }
  await until(() => expect(result.current.items).toHaveLength(LENGTH));
  view(order(1));
  return {
    ...crew,
    phone,
    list: result,
    order,
    view,
    numbers: () => result.current.items.map(({ number }) => number),
    assigneeOf: number => result.current.items.find(row => row.number === number)?.assigneeName,
  };
}

const takePageRequests = () =>
  rig.server.requests.splice(0).filter(line => /limit=2\b/.test(line)).length;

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
