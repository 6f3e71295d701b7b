import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { offerDocument } from '../../../dev/jest/documentPicker';
import { press, pressTwice } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

async function choose(text, details?) {
  offerDocument(text, details);
  await press('Choose file');
}

const openImport = kind => renderApp({ as: rig.org.admin, open: ['RecordImport', { kind }] });
const stored = async path => (await rig.org.admin.get(path)).body.items;

test('asks for an unknown column and a site, previews, and only then imports', async () => {
  await rig.org.addSite({ name: 'Mill Lane' });
  await openImport('assets');
  await choose('Anlage;Tag\nKessel;K1');

  expect(await screen.findByText('No column is matched to Name.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press(/Anlage/);
  await press('Name', 'radio');
  await press(/^Site/);
  await press('Mill Lane', 'radio');

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
  expect(await stored('/assets')).toEqual([]);
  await pressTwice('Import');
  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(rig.server.requests.join().match(/dryRun=false/g)).toHaveLength(1);
  expect(await stored('/assets')).toMatchObject([{ name: 'Kessel', siteName: 'Mill Lane' }]);
});

test('says what is wrong with a file, and offers Retry when the server fails', async () => {
  await rig.org.addAsset({ name: 'Fridge' });
  const sensorOn = asset => `Asset,Name,Metric,Unit,Device ID\n${asset},Air,temperature,°C,a1`;
  await openImport('sensors');

  await choose('', { size: 21 * 2 ** 20 });
  expect(await screen.findByText(/over the limit of 20 MB/)).toBeOnTheScreen();
  await choose('\n');
  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
  await choose(sensorOn('Oven'));
  expect(await screen.findByText(/No asset has the name Oven/)).toBeOnTheScreen();
  expect(screen.getByText('Row 2')).toBeOnTheScreen();

  rig.server.faults.add('fail', { on: /dryRun=false/, times: 1 });
  await choose(sensorOn('Fridge'));
  await press('Import');
  await press('Retry');
  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(await stored('/sensors')).toHaveLength(1);
});

test('another sheet can be chosen after an empty one', async () => {
  await openImport('assets');
  await choose(readFileSync(`${__dirname}/../../../dev/jest/two-sheets.xlsx`));
  await press(/^Sheet/);
  await press('Template', 'radio');
  await screen.findByText(/no rows below its headings/);

  await press(/^Sheet/);
  await press('Plant', 'radio');
  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
});

test("asks about a logger file's column, dates and unit before storing it", async () => {
  const { id } = await rig.org.addSensor();
  await renderApp({ as: rig.org.admin, open: ['SensorDetail', { id }] });
  await press(/Import readings/);
  await choose('Time,Temp (°F),RH (%)\n01/02/2024 10:00,41,55');

  await press(/Temp/, 'radio');
  expect(await screen.findByText(/The file is in °F, but this sensor is in °C/)).toBeOnTheScreen();
  await press(/Month first/, 'radio');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press('Convert to °C', 'radio');
  expect(await screen.findAllByText('5 °C')).toHaveLength(2);
  await press('Import');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(await stored(`/sensors/${id}/readings?since=2024-01-01T00:00:00Z`)).toMatchObject([
    { value: 5, recordedAt: '2024-01-02T10:00:00.000Z' },
  ]);
});

test('a file that finds no connection says what to do', async () => {
  await openImport('assets');
  rig.server.faults.add('offline');
  await choose('Name\nBoiler');

  await screen.findByText('This needs a connection');
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});
