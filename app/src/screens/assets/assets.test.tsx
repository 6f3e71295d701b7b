import { screen, waitFor } from '@testing-library/react-native';
import { addUnwatchedCooler } from '../../../../dev/rig/cooler';
import { gone, press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

test('a Manager sees values arrive, folds a site and searches by serial number', async () => {
  const { sensor, send } = await addUnwatchedCooler(rig.org);
  await rig.org.addRule({ sensorId: sensor.id });
  await rig.org.addAsset({ name: 'Sump pump' });
  await renderApp({ as: await rig.org.addMember('manager'), open: ['Assets'] });
  await screen.findByText('Waiting for first reading');
  expect(screen.queryByRole('button', { name: /^(Add|Edit)/ })).toBeNull();

  await waitFor(
    async () => {
      await send({ 0: 9.4 });
      expect(screen.getByText('Too high')).toBeOnTheScreen();
    },
    { interval: 300 },
  );
  expect(screen.getByText(/^9\.4/)).toBeOnTheScreen();

  await press(/Quayside/);
  await gone('Walk-in cooler');
  await type('Search name, tag or serial number', 'e55');
  await screen.findByText('Walk-in cooler');
  await gone('Sump pump');
});

test('folding a large site reaches the next one without paging through it', async () => {
  const { id: siteId } = await rig.org.addSite({ name: 'Airport' });
  await Promise.all(Array.from({ length: 51 }, () => rig.org.addAsset({ siteId })));
  await addUnwatchedCooler(rig.org);
  rig.server.faults.add('delay', { on: /cursor=/ });
  await renderApp({ as: await rig.org.addMember('manager'), open: ['Assets'] });

  await press(/Airport/);
  expect(await screen.findByText('Walk-in cooler')).toBeOnTheScreen();
});

test("a technician reads an asset's chart, orders and details, and can change nothing", async () => {
  const { asset, sensor, send } = await addUnwatchedCooler(rig.org);
  await rig.org.addRule({ sensorId: sensor.id });
  await send({ 3000: -2, 40: 3, 20: 9, 1: 12 });
  await renderApp({
    as: await rig.org.addMember('technician'),
    open: ['AssetDetail', { id: asset.id }],
  });

  await screen.findByText(/^Above threshold since/);
  await screen.findByText('Cooler air too warm: 12');
  await screen.findByLabelText(/^Chart of Cooler air/);
  expect(screen.getByText('3 °C')).toBeOnTheScreen();
  expect(screen.getByText('E5521')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit asset|Add sensor|New order)/ })).toBeNull();

  await press('7 days', 'radio');
  expect(await screen.findByText('−2 °C')).toBeOnTheScreen();
});

test('a site corrected after a lost reply is saved once, as corrected', async () => {
  await renderApp({ as: rig.org.admin, open: ['Assets'] });
  await press('Add site');
  await type('Name', 'Qauyside');
  rig.server.faults.add('drop-reply', { on: /^POST \/sites/, times: 1 });
  await press('Save');
  await screen.findByText('Not saved');

  await type('Name', 'Quayside');
  await press('Retry');
  await screen.findByText('0 assets');
  expect((await rig.org.admin.get('/sites')).body.items).toMatchObject([{ name: 'Quayside' }]);
});

test('a new asset starts at the only site, and a tag in use is refused at its field', async () => {
  await rig.org.addAsset({ name: 'Boiler 1', tag: 'B-1', category: 'Heating' });
  await renderApp({ as: rig.org.admin, open: ['AssetForm'] });
  await screen.findByLabelText(/^Site: Site/);
  await type('Name', 'Boiler 2');
  await press('Heating');
  await press(/Identification/);
  await type('Tag', 'b-1');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Boiler 1 .* already has the tag/);

  await type('Tag', 'B-2');
  await press('Save');
  await screen.findByText('Open orders');
  expect(screen.getByText('Heating')).toBeOnTheScreen();
});

test('an archived asset is found again and restored', async () => {
  await addUnwatchedCooler(rig.org);
  await renderApp({ as: rig.org.admin, open: ['Assets'] });
  for (const step of [/Walk-in cooler/, 'Edit asset', 'Archive asset', 'Archive'])
    await press(step);
  await screen.findByText('Archived today');

  for (const step of [
    'Back',
    'More actions',
    'Archived sites and assets',
    /Walk-in cooler/,
    'Restore',
  ])
    await press(step);
  expect(await screen.findByRole('button', { name: 'Edit asset' })).toBeOnTheScreen();
});

test('a site is renamed on a phone that is older than its time zone', async () => {
  const { id } = await rig.org.addSite({ timeZone: 'Europe/Kyiv' });
  const { DateTimeFormat } = Intl;
  const oldPhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    (locale, options) =>
      new DateTimeFormat(locale, {
        ...options,
        timeZone: options?.timeZone?.replace('Kyiv', 'Unknown'),
      }),
  );
  await renderApp({ as: rig.org.admin, open: ['SiteForm', { id }] });
  await type('Name', 'Podil');
  await press('Save');

  await screen.findByRole('tab', { name: 'More' });
  oldPhone.mockRestore();
  expect((await rig.org.admin.get(`/sites/${id}`)).body.name).toBe('Podil');
});
