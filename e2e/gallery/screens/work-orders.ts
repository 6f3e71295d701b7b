import { everyone, managers } from '../people';
import { ofList, ofRecord, type Row } from '../states';
import { chooseFile, fault, goOffline, see, type Step, type } from '../steps';

const orders = /^(Orders|My Work)$/;
/** Waits for the reply, so that a fault meant for the order does not hit the search. */
const search =
  (title: string): Step =>
  visit =>
    Promise.all([visit.page.waitForResponse(/[?&]q=/), type('Search', title)(visit)]);
const find = (title: string) => [search(title), title];
const unfinished = (title: string) => ['Open:', ...find(title)];
const finished = (title: string) => [
  'Open:',
  type('Search', '?'),
  'Clear search and',
  ...find(title),
];

const inProgress = ['Descale the ice machine'];
const withPhoto = unfinished('Pressure gauge is sticking');
const comment = ['Comment', type('Comment', 'The fan motor has seized.'), 'Post comment'];
const takePhoto = chooseFile('Take photo', 'dev/rig/gauge.jpg');
const changes = /^POST \/work-orders/;
const refuseChanges = fault('fail', { on: changes, status: 403 });

export const workOrders: Row[] = [
  {
    screen: 'WorkOrders',
    roles: everyone,
    path: [orders],
    loadsAhead: true,
    states: ofList,
    also: { 'no-match': [type('Search', 'zeppelin')] },
  },
  {
    screen: 'WorkOrders.filter',
    roles: ['manager'],
    path: [orders],
    states: [],
    also: {
      status: ['Status'],
      priority: ['Priority'],
      team: ['Team'],
      assignee: ['Assignee'],
      sort: [/Soonest due first/],
    },
  },
  {
    screen: 'WorkOrders.problem',
    roles: ['technician'],
    path: [orders, 'Report a problem'],
    states: ofList,
  },
  {
    screen: 'FilteredOrders',
    roles: managers,
    path: ['More', 'Reports', 'Reactive'],
    states: ofRecord,
  },
  {
    screen: 'WorkOrderDetail',
    roles: everyone,
    path: unfinished('Filter pressure high'),
    states: ofRecord,
  },
  { screen: 'WorkOrderDetail.unassigned', roles: everyone, path: unfinished('Lag the new') },
  { screen: 'WorkOrderDetail.started', roles: everyone, path: unfinished('Descale') },
  { screen: 'WorkOrderDetail.on-hold', roles: everyone, path: unfinished('Test boiler relief') },
  { screen: 'WorkOrderDetail.completed', roles: everyone, path: finished('Inspect the cooler') },
  { screen: 'WorkOrderDetail.cancelled', roles: everyone, path: finished('Ice machine not') },
  {
    screen: 'WorkOrderDetail.menu',
    roles: ['manager', 'technician'],
    path: [...unfinished('Cooler air'), 'More actions'],
    states: ['loaded', 'long'],
    also: { reassign: ['Reassign'], cancel: ['Cancel order'] },
  },
  {
    screen: 'WorkOrderDetail.mine',
    roles: ['technician'],
    path: inProgress,
    states: ['long'],
    also: {
      complete: ['Complete'],
      invalid: ['Complete', 'Complete'],
      comment: ['Comment'],
      pending: [goOffline, takePhoto, ...comment, see('has seized')],
      'complete-offline': [goOffline, ...comment, 'Complete'],
      conflict: [fault('conflict', { on: changes }), 'Pause'],
    },
  },
  {
    screen: 'WorkOrderDetail.checklist',
    roles: ['admin'],
    path: [...finished('Inspect the cooler'), goOffline, 'Reopen'],
    also: { reading: ['Change the answer'], text: ['Write an answer'], fail: ['Pass', 'Fail'] },
  },
  { screen: 'WorkOrderDetail.photo', roles: everyone, path: withPhoto },
  {
    screen: 'PhotoViewer',
    roles: everyone,
    path: [...withPhoto, 'Photo 1'],
    states: ofRecord,
    also: { remove: ['Remove photo'] },
  },
  {
    screen: 'WorkOrderForm',
    roles: managers,
    path: [orders, 'New work order'],
    states: ['loaded', 'empty'],
    also: {
      invalid: ['Create work order'],
      asset: ['Asset'],
      'not-saved': [type('Title', 'Oil the hinge'), goOffline, 'Create work order'],
      discard: [type('Title', 'Oil the hinge'), 'Close'],
    },
  },
  {
    screen: 'WorkOrderForm.edit',
    roles: everyone,
    path: [...unfinished('Descale'), 'Edit'],
    states: ['loaded', 'long'],
  },
  {
    screen: 'ReportProblem',
    roles: ['technician'],
    path: [orders, 'Report a problem', 'Boiler 1'],
    states: ['loaded', 'offline', 'long'],
    also: {
      invalid: ['Send report'],
      photo: [takePhoto],
      pending: [type('What is wrong?', 'It bangs'), goOffline, 'Send report'],
    },
  },
  {
    screen: 'NotSent',
    roles: ['technician'],
    path: [...inProgress, refuseChanges, ...comment, 'Review'],
    states: ['loaded', 'long'],
    also: { discard: ['Discard'], emptied: ['Discard', 'Yes, discard'] },
  },
  {
    screen: 'NotSent.answer',
    roles: ['admin'],
    path: [
      ...finished('Inspect the cooler'),
      refuseChanges,
      'Reopen',
      goOffline,
      'Reopen',
      'Change the answer',
      type('Reading', '3.5'),
      'Save',
      /not sent/,
    ],
  },
];
