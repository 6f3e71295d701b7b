import { admins, managers } from '../people';
import { ofList, ofRecord, type Row } from '../states';
import { chooseFile, fault, see, type Step, type } from '../steps';

const assetsMenu = ['Assets', 'More actions'];
const addMenu = ['Assets', 'Add a site'];
const team = ['Teams', 'Refrigeration'];
const members = ['More', 'Members'];
const workflows = ['More', 'Workflows'];
const schedules = ['More', 'Schedules'];
const checklists = ['More', 'Checklists'];
const ingestKeys = [...assetsMenu, 'Ingest keys'];
const rule = [...workflows, 'Walk-in cooler'];
const invalid = ['Save'];
const ofForm: Row['states'] = ['loaded', 'long'];

/** The demo has archived nothing, so its records in use are listed instead. */
const fillArchives: Step = ({ page }) =>
  page.route(/archived=true/, route =>
    route.fallback({ url: route.request().url().replace('archived=true', 'archived=false') }),
  );

const archiveOf = (screen: string, list: Step[]): Row => ({
  screen,
  roles: admins,
  path: [...list, fillArchives, 'Archived'],
  states: ['loaded', 'empty'],
});

const chooseCsv = (...lines: string[]) =>
  chooseFile('Choose file', {
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });

export const organisation: Row[] = [
  { screen: 'Teams', roles: managers, path: ['Teams'], states: ofList },
  {
    screen: 'TeamDetail',
    roles: managers,
    path: team,
    states: ofRecord,
    also: { add: ['Add member'], remove: ['Remove Emil'] },
  },
  {
    screen: 'TeamForm',
    roles: managers,
    path: ['Teams', 'Create team'],
    also: {
      invalid: ['Create team'],
      leaving: [type('Name', 'Lifts'), 'Close'],
      unsaved: [type('Name', 'Lifts'), fault('fail'), 'Create team'],
    },
  },
  {
    screen: 'TeamForm.edit',
    roles: admins,
    path: [...team, 'Edit team'],
    also: { archive: ['Archive team'], refused: ['Archive team', 'Archive'] },
  },
  archiveOf('ArchivedTeams', ['Teams']),
  {
    screen: 'Members',
    roles: admins,
    path: members,
    states: ofList,
    also: {
      active: ['Aiko Mori'],
      deactivated: ['Colm Farrow'],
      role: ['Aiko Mori', 'Change role'],
      team: ['Aiko Mori', 'Add to team'],
      deactivate: ['Aiko Mori', 'Deactivate'],
    },
  },
  { screen: 'Members.invited', roles: admins, path: [...members, 'Bea Navarro'], states: ofForm },
  {
    screen: 'InviteForm',
    roles: admins,
    path: [...members, /^Invite$/],
    also: {
      invalid: ['Send invitation'],
      known: [type('Email', 'colm@alderquay.example'), 'Technician', 'Send invitation'],
    },
  },
  { screen: 'Workflows', roles: admins, path: workflows, states: ofList },
  {
    screen: 'RuleForm',
    roles: admins,
    path: [...workflows, 'New rule'],
    also: { invalid, sensor: ['Sensor'] },
  },
  {
    screen: 'RuleForm.edit',
    roles: admins,
    path: rule,
    states: ofRecord,
    also: { test: ['Test'], quiet: [type('Threshold', '40'), 'Test'] },
  },
  { screen: 'CopyRule', roles: admins, path: [...rule, 'Copy to other'], states: ofRecord },
  archiveOf('ArchivedRules', workflows),
  { screen: 'Schedules', roles: managers, path: schedules, states: ofList },
  { screen: 'Schedules.agenda', roles: admins, path: [...schedules, 'Agenda'], states: ofList },
  {
    screen: 'ScheduleDetail',
    roles: managers,
    path: [...schedules, 'Test-run the generator'],
    states: ofRecord,
  },
  { screen: 'ScheduleDetail.counter', roles: admins, path: [...schedules, /\d of \d/] },
  {
    screen: 'ScheduleForm',
    roles: managers,
    path: [...schedules, 'New schedule'],
    also: { invalid },
  },
  {
    screen: 'ScheduleForm.counter',
    roles: admins,
    path: [...schedules, /\d of \d/, 'Edit schedule'],
  },
  archiveOf('ArchivedSchedules', schedules),
  { screen: 'Checklists', roles: managers, path: checklists, states: ofList },
  {
    screen: 'ChecklistForm',
    roles: managers,
    path: [...checklists, 'New checklist'],
    also: { invalid, step: ['Add step', 'Number'] },
  },
  { screen: 'ChecklistForm.edit', roles: admins, path: [...checklists, /steps/] },
  archiveOf('ArchivedChecklists', checklists),
  {
    screen: 'SiteForm',
    roles: admins,
    path: [...addMenu, 'Add site'],
    also: { invalid, zone: ['Time zone'] },
  },
  {
    screen: 'RecordImport',
    roles: admins,
    path: [...addMenu, 'Import assets'],
    also: {
      preview: [
        chooseCsv('Site,Name,Where', 'Dock Store,Goods lift,Bay 2', 'Dock Store,Shutter,Bay 1'),
        see('1 new site'),
      ],
      mistakes: [chooseCsv('Site,Name,Team', 'Dock Store,,Electrical', 'Dock Store,Shutter,Doors')],
      question: [chooseCsv('Name,Location', 'Goods lift,Bay 2')],
      unreadable: [chooseCsv('')],
    },
  },
  { screen: 'RecordImport.sensors', roles: admins, path: [...addMenu, 'Import sensors'] },
  {
    screen: 'ReadingImport',
    roles: admins,
    path: ['Assets', 'Air handler 2', 'Supply air', 'Import readings'],
    also: {
      question: [chooseCsv('Time,Temp (°F)', '03/04/2024 10:00,64.4', '03/04/2024 10:10,65.1')],
      preview: [chooseCsv('Time,Temp (°C)', '2024-03-14 10:00,18.1', '2024-03-14 10:10,18.4')],
      done: [
        chooseCsv('Time,Temp (°C)', '2024-03-15 10:00,18.1'),
        /^Import$/,
        see('Import finished'),
      ],
    },
  },
  {
    screen: 'IngestKeys',
    roles: admins,
    path: ingestKeys,
    states: ofList,
    also: { revoke: ['Revoke'] },
  },
  {
    screen: 'IngestKeyForm',
    roles: admins,
    path: [...ingestKeys, 'New ingest key'],
    also: { invalid: ['Create key'], issued: [type('Name', 'Roof gateway'), 'Create key'] },
  },
  {
    screen: 'HeardDevices',
    roles: admins,
    path: [...assetsMenu, 'Heard'],
    loadsAhead: true,
    states: ofList,
  },
  { screen: 'AuditLog', roles: admins, path: ['More', 'Audit log'], states: ofList },
];
