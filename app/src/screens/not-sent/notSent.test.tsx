import { screen } from '@testing-library/react-native';
import { workOn } from '../../../dev/jest/crew';
import { press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

async function haveCommentRefused() {
  const order = await rig.org.addOrder({ title: 'Swap gasket' });
  rig.server.faults.add('fail', { on: /^POST .*\/events/, status: 403, times: 1 });
  const app = await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id: order.id }] });
  await press('Comment');
  await type('Comment', 'Needs a 40 mm seal');
  await press('Post comment');
  await screen.findByRole('button', { name: 'Review' });

  app.unmount();
  await renderApp();
  await press('1 change not sent');
  for (const text of ['#1 · Swap gasket', 'Needs a 40 mm seal', 'The stand-in was told to fail.']) {
    await screen.findByText(text);
  }
  return order;
}

test('a refused comment keeps its text across a restart, and Retry sends it', async () => {
  const order = await haveCommentRefused();

  await press('Retry');

  await screen.findByText('Everything has been sent');
  expect(await workOn(order, rig.org.admin)).toEqual([['comment', 'Needs a 40 mm seal']]);
});

test('Discard asks, and then drops it unsent', async () => {
  const order = await haveCommentRefused();

  await press('Discard');
  await press('Yes, discard');

  await screen.findByText('Everything has been sent');
  expect(await workOn(order, rig.org.admin)).toEqual([]);
});
