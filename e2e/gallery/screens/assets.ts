import { admins, everyone, managers } from '../people';
import { ofList, ofRecord, type Row } from '../states';
import { goOffline, type } from '../steps';

// A Technician has no Assets tab, and comes by way of an order.
const assetOf = (order: string, asset: RegExp) => ['Open:', type('Search', order), order, asset];
const airHandler = assetOf('Tension the supply', /Air handler 2/);
const generator = assetOf('Monthly generator', /Standby generator/);
const menu = ['Assets', 'More actions'];
const add = ['Assets', 'Add a site'];

export const assets: Row[] = [
  {
    screen: 'Assets',
    roles: managers,
    path: ['Assets'],
    states: ofList,
    also: { menu: ['More actions'], 'no-match': [type('Search', 'zeppelin')] },
  },
  { screen: 'Assets.add', roles: admins, path: add },
  { screen: 'AssetDetail', roles: everyone, path: airHandler, states: ofRecord },
  { screen: 'AssetDetail.silent', roles: admins, path: ['Assets', 'Boiler 1'] },
  { screen: 'AssetDetail.no-sensors', roles: everyone, path: assetOf('Descale', /Ice machine/) },
  {
    screen: 'AssetForm',
    roles: admins,
    path: [...add, 'Add asset'],
    also: { invalid: ['Save'], identity: ['Identification'] },
  },
  {
    screen: 'AssetForm.edit',
    roles: admins,
    path: ['Assets', 'Boiler 1', 'Edit asset'],
    states: ['loaded', 'long'],
    also: { archive: ['Archive asset'] },
  },
  { screen: 'ArchivedAssets', roles: admins, path: [...menu, 'Archived sites'], states: ofRecord },
  {
    screen: 'SensorDetail',
    roles: everyone,
    path: [...airHandler, 'Filter pressure'],
    states: ofRecord,
  },
  {
    screen: 'SensorDetail.log',
    roles: managers,
    path: ['Assets', 'Air handler 2', 'Filter pressure', 'Sensor log'],
  },
  {
    screen: 'SensorDetail.by-hand',
    roles: ['admin', 'technician'],
    path: [...generator, 'Fuel tank'],
    also: {
      reading: ['Enter reading'],
      invalid: ['Enter reading', type('Reading', '140'), 'Save reading'],
      pending: [goOffline, 'Enter reading', type('Reading', '78'), 'Save reading'],
    },
  },
  {
    screen: 'SensorForm',
    roles: admins,
    path: [...add, 'Add sensor'],
    also: { invalid: ['Save'], options: ['Options'] },
  },
  {
    screen: 'SensorForm.edit',
    roles: admins,
    path: ['Assets', 'Air handler 2', 'Filter pressure', 'Edit sensor'],
    states: ['loaded', 'long'],
    also: { archive: ['Archive sensor'] },
  },
  { screen: 'SensorList', roles: admins, path: [...menu, 'Sensors with no'], states: ofRecord },
  { screen: 'SensorList.archived', roles: admins, path: [...menu, 'Archived sensors'] },
  {
    screen: 'Labels',
    roles: managers,
    path: [...menu, 'Print labels'],
    states: ofList,
    also: { invalid: [type('Start at label', '99')] },
  },
  {
    screen: 'Labels.one',
    roles: managers,
    path: ['Assets', 'Boiler 1', 'Print label'],
    states: ['loaded', 'long'],
  },
];
