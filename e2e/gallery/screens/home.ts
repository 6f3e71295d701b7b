import { everyone, managers } from '../people';
import { ofList, type Row } from '../states';
import { hold } from '../steps';

const unread = /^Unread · \D/;

export const home: Row[] = [
  { screen: 'Overview', roles: everyone, path: [], states: ofList, also: { more: ['More'] } },
  {
    screen: 'Alerts',
    roles: everyone,
    path: ['Alerts:'],
    states: ofList,
    also: { all: [/^All$/] },
  },
  {
    screen: 'Notifications',
    roles: everyone,
    path: ['Notifications'],
    loadsAhead: true,
    states: ofList,
    also: {
      unread: [/^Unread · \d/],
      selecting: [hold(unread)],
      undo: [hold(unread), 'Delete'],
    },
  },
  {
    screen: 'Reports',
    roles: managers,
    path: ['More', 'Reports'],
    states: ofList,
    also: { period: [/Last 30 days/], site: ['Site'] },
  },
];
