import { act, screen } from '@testing-library/react-native';
import { addCrew } from '../../../../dev/jest/crew';
import { renderApp, rig } from '../../../../dev/jest/rig';
import { useOrderChanges } from '../../../hooks/useWorkOrders';
import { OrderList } from './OrderList';

const mockDrawn = [];

jest.mock('../../../components/records/OrderReference', () => ({
  OrderReference: ({ order }) => void mockDrawn.push(order.title),
}));

afterEach(() => jest.restoreAllMocks());

async function openList() {
  const crew = await addCrew(0);
  const add = title => rig.org.addOrder({ title, teamId: crew.team.id, assigneeId: crew.tomas.id });
  const orders = [await add('Swap gasket'), await add('Oil hinges'), await add('Bleed radiators')];
  let changes;
  function ListAndChanges() {
    changes = useOrderChanges(orders[1]);
    return <OrderList initial={{}} />;
  }

  // Every card redraws when the time that it shows moves on.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await renderApp({ as: crew.tomas, only: <ListAndChanges /> });
  await screen.findByText('Swap gasket');
  mockDrawn.length = 0;
  return { ...crew, add, orders, changes };
}

test('a change made elsewhere redraws only its own row', async () => {
  const { handToAiko, orders } = await openList();
  await handToAiko(orders[1]);
  await screen.findByText('Aiko Mori');
  expect(mockDrawn).toEqual(['Oil hinges']);
});

test('a new order redraws none of the rows that it pushes down', async () => {
  const { add } = await openList();
  await add('Clear drain');
  await screen.findByText('4 orders');
  expect(mockDrawn).toEqual(['Clear drain']);
});

test('a queued change redraws only its own row', async () => {
  const { changes } = await openList();
  rig.server.faults.add('delay', { on: /^POST/ });
  await act(() => changes.changeStatus('in_progress'));
  await screen.findByText(/^In progress$/i);
  expect(mockDrawn).toEqual(['Oil hinges']);
});
