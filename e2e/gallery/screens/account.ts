import { admins, everyone } from '../people';
import { ofRecord, type Row } from '../states';
import { type, type Step } from '../steps';

const settings = ['Your settings'];
const identify: Step[] = [
  visit => type('Server address', visit.server.address)(visit),
  type('Email', 'vera@example.com'),
];

export const account: Row[] = [
  { screen: 'SignIn', roles: ['visitor'], path: [], also: { invalid: ['Email me a code'] } },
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
  { screen: 'Settings', roles: everyone, path: settings, states: ofRecord },
  { screen: 'ProfileForm', roles: everyone, path: [...settings, /@alderquay/] },
  { screen: 'OrganizationForm', roles: admins, path: [...settings, 'Alder Quay'] },
  { screen: 'AcceptInvite', roles: ['manager'], path: [...settings, 'Invitation to'] },
];
