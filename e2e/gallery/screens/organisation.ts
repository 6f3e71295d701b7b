import { admins, managers } from '../people';
import { ofList, ofRecord, type Row } from '../states';

const assetsMenu = ['Assets', 'More actions'];
const addMenu = ['Assets', 'Add a site'];
const workflows = ['More', 'Workflows'];
const schedules = ['More', 'Schedules'];
const checklists = ['More', 'Checklists'];
const ingestKeys = [...assetsMenu, 'Ingest keys'];
const rule = [...workflows, 'Air handler 2'];
const invalid = ['Save'];

export const organisation: Row[] = [
  { screen: 'Teams', roles: managers, path: ['Teams'], states: ofList },
  { screen: 'TeamDetail', roles: managers, path: ['Teams', 'Refrigeration'], states: ofRecord },
  {
    screen: 'TeamForm',
    roles: managers,
    path: ['Teams', 'Create team'],
    also: { invalid: ['Create team'] },
  },
  { screen: 'Members', roles: admins, path: ['More', 'Members'], states: ofList },
  {
    screen: 'InviteForm',
    roles: admins,
    path: ['More', 'Members', /^Invite$/],
    also: { invalid: ['Send invitation'] },
  },
  { screen: 'Workflows', roles: admins, path: workflows, states: ofList },
  { screen: 'RuleForm', roles: admins, path: [...workflows, 'New rule'], also: { invalid } },
  { screen: 'RuleForm.edit', roles: admins, path: rule, states: ofRecord },
  { screen: 'CopyRule', roles: admins, path: [...rule, 'Copy to other'], states: ofRecord },
  { screen: 'ArchivedRules', roles: admins, path: [...workflows, 'Archived'], states: ofRecord },
  { screen: 'Schedules', roles: managers, path: schedules, states: ofList },
  { screen: 'ScheduleDetail', roles: managers, path: [...schedules, /Every/], states: ofRecord },
  {
    screen: 'ScheduleForm',
    roles: managers,
    path: [...schedules, 'New schedule'],
    also: { invalid },
  },
  {
    screen: 'ArchivedSchedules',
    roles: managers,
    path: [...schedules, 'Archived'],
    states: ofRecord,
  },
  { screen: 'Checklists', roles: managers, path: checklists, states: ofList },
  {
    screen: 'ChecklistForm',
    roles: managers,
    path: [...checklists, 'New checklist'],
    also: { invalid },
  },
  { screen: 'SiteForm', roles: admins, path: [...addMenu, 'Add site'], also: { invalid } },
  { screen: 'RecordImport', roles: admins, path: [...addMenu, 'Import assets'] },
  {
    screen: 'ReadingImport',
    roles: admins,
    path: ['Assets', 'Air handler 2', 'Filter pressure', 'Import readings'],
  },
  { screen: 'IngestKeys', roles: admins, path: ingestKeys, states: ofList },
  {
    screen: 'IngestKeyForm',
    roles: admins,
    path: [...ingestKeys, 'New ingest key'],
    also: { invalid: ['Create key'] },
  },
  { screen: 'HeardDevices', roles: admins, path: [...assetsMenu, 'Heard'], states: ofList },
  { screen: 'AuditLog', roles: admins, path: ['More', 'Audit log'], states: ofList },
];
