import { admins, everyone } from '../people';
import { ofRecord, type Row } from '../states';
import { fault, type, type Step } from '../steps';

const settings = ['Your settings'];
const identify: Step[] = [
  visit => type('Server address', visit.server.address)(visit),
  type('Email', 'vera@example.com'),
];

const setPermission =
  (answer: string): Step =>
  ({ page }) =>
    page.evaluate(value => localStorage.setItem('notification-permission', value), answer);
const restart: Step = ({ page }) => page.reload();

export const account: Row[] = [
  {
    screen: 'SignIn',
    roles: ['visitor'],
    path: [],
    also: {
      invalid: ['Email me a code'],
      unreachable: [...identify, fault('offline'), 'Email me a code'],
    },
  },
  {
    screen: 'Code',
    roles: ['visitor'],
    path: [...identify, 'Email me a code'],
    also: { invalid: [type('Sign-in code', '00000000')] },
  },
  {
    screen: 'Setup.create',
    roles: ['founder'],
    path: [],
    also: { invalid: ['Create organisation'] },
  },
  { screen: 'Setup.invited', roles: ['invitee', 'latecomer'], path: [] },
  {
    screen: 'Settings',
    roles: everyone,
    path: settings,
    states: ofRecord,
    also: { 'sign-out': ['Sign out'] },
  },
  {
    screen: 'Settings.denied',
    roles: admins,
    path: [setPermission('denied'), restart, ...settings, setPermission('granted')],
  },
  { screen: 'ProfileForm', roles: everyone, path: [...settings, /@alderquay/] },
  { screen: 'OrganizationForm', roles: admins, path: [...settings, 'Alder Quay'] },
  {
    screen: 'AcceptInvite',
    roles: ['manager'],
    path: [...settings, 'Invitation to'],
    also: { decline: ['Decline'] },
  },
  // Comes last, since it takes the Manager into the other organisation.
  {
    screen: 'Settings.switch',
    roles: ['manager'],
    path: [...settings, 'Invitation to', 'Accept', ...settings, 'Switch organisation'],
  },
];
