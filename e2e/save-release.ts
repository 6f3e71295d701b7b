// Saves what this version stores, on the server and on a phone, for every later one to open.
import { sql } from 'kysely';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { releaseFile } from '../dev/releases/saved-releases';
import { startLocalServer } from '../dev/rig/local-server';
import { MovableClock } from '../dev/rig/movable-clock';
import { clientOf, signIn } from '../dev/rig/sign-in';
import { version } from '../server/src/platform/version';
import { withDemoPhone } from './with-demo-phone';

const [helen, tomas] = ['helen@alderquay.example', 'tomas@alderquay.example'];
const withDetails = [
  'alerts',
  'assets',
  'checklists',
  'members',
  'schedules',
  'sensors',
  'sites',
  'teams',
  'work-orders',
  'workflow-rules',
];
const listsOnly = ['audit-entries', 'heard-devices', 'ingest-keys', 'invitations', 'notifications'];

async function save(name, content) {
  const file = releaseFile(version, name);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, gzipSync(content), { flag: 'wx' });
}

async function queueOneOfEachKind({ server, page, phone }) {
  const admin = clientOf(server, helen);
  const find = async (list, name) => (await admin.get(`/${list}?q=${name}`)).body.items[0].id;
  const assetId = await find('assets', 'Standby generator');
  const { id } = await admin.create('/work-orders', {
    title: 'Run the generator',
    priority: 'medium',
    assetId,
    teamId: await find('teams', 'Refrigeration'),
    assigneeId: await find('members', 'Tomas'),
    checklistId: await find('checklists', ''),
  });
  const type = (name, text) => page.getByRole('textbox', { name }).fill(text);

  await phone.signIn({ email: tomas });
  await phone.hasSaved(id);
  await phone.openTab('Notifications');
  await phone.see('Run the generator');
  server.faults.add('offline');
  await phone.tap('Mark all read');
  await phone.open(`wrenchline://work-orders/${id}`);
  await phone.tap('Start');
  await page.getByRole('checkbox').first().click();
  const chooser = page.waitForEvent('filechooser');
  await phone.tap('Take photo');
  await (await chooser).setFiles('dev/rig/gauge.jpg');
  await phone.tap('Comment');
  await type('Comment', 'Written in the basement.');
  await phone.tap(/^(Add|Post|Send) comment$/);
  await phone.open(`wrenchline://assets/${assetId}`);
  await phone.tap('Enter reading');
  await type('Reading', '77');
  await phone.tap('Save reading');
  await phone.tap('Report a problem');
  await type('What is wrong?', 'Exhaust bracket is loose');
  await phone.tap('Send report');
  await phone.see('7 changes waiting');
  return id;
}

async function readPhone() {
  const folder = await caches.open('documents');
  const documents = [];
  for (const key of await folder.keys()) {
    documents.push([new URL(key.url).pathname, [...(await (await folder.match(key)).bytes())]]);
  }
  return { storage: { ...localStorage }, documents };
}

/** What this version answers from that database while its clock stands still. */
async function readReplies(file, savedAt) {
  const server = await startLocalServer({
    settings: { database: { kind: 'sqlite', file } },
    clock: new MovableClock(() => savedAt),
  });
  const admin = clientOf(server, helen);
  const replies = {};
  async function read(path) {
    const { status, body } = await admin.get(path);
    if (status !== 200) throw new Error(`${path} answered ${status}.`);
    return (replies[path] = body);
  }

  for (const list of listsOnly) await read(`/${list}?limit=200`);
  for (const list of withDetails) {
    for (const { id } of (await read(`/${list}?limit=200`)).items) {
      const { photos = [] } = await read(`/${list}/${id}`);
      for (const photo of photos) await read(`/photos/${photo.id}`);
      if (list === 'sensors') await read(`/sensors/${id}/readings`);
    }
  }
  await server.stop();
  return replies;
}

await withDemoPhone(async demo => {
  const { server, page } = demo;
  const orderId = await queueOneOfEachKind(demo);
  const phone = { address: server.address, orderId, ...(await page.evaluate(readPhone)) };

  const { refreshToken } = await signIn(server, helen);
  const file = join(server.services.settings.dataDir, 'release.db');
  await sql`vacuum into ${file}`.execute(server.services.store.read);
  const database = await readFile(file);
  const savedAt = server.clock.now();
  const replies = await readReplies(file, savedAt);

  await save('wrenchline.db', database);
  await save('replies.json', JSON.stringify({ savedAt, refreshToken, replies }));
  await save('phone.json', JSON.stringify(phone));
});
