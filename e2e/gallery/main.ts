// Takes a picture of every screen, in each state and role.
import { Command } from 'commander';
import { difference, memoize } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { withDemoPhone } from '../with-demo-phone';
import { capture, putAway } from './capture';
import { gatherPeople } from './people';
import { account } from './screens/account';
import { assets } from './screens/assets';
import { home } from './screens/home';
import { organisation } from './screens/organisation';
import { workOrders } from './screens/work-orders';
import { routeOf, statesOf } from './states';
import { follow } from './steps';

const rows = [...home, ...workOrders, ...assets, ...organisation, ...account];

const command = new Command('npm run gallery --')
  .argument('[screens...]', 'routes or rows, such as Teams or WorkOrderDetail.open')
  .option('--role <roles...>', 'such as technician')
  .option('--state <states...>', 'such as loaded, offline or invalid')
  .option('--size <size>', 'width and height in points', '390x844')
  .option('--check', 'also run the accessibility checks')
  .parse();
const options = command.opts();
const [width, height] = options.size.split('x').map(Number);

const registered = readdirSync('app/src/screens').flatMap(feature =>
  readFileSync(`app/src/screens/${feature}/routes.ts`, 'utf8').match(/(?<=^ +)[A-Z]\w+(?=: )/gm),
);
const missing = difference(registered, rows.map(routeOf));
if (missing.length > 0) command.error(`Add a row in e2e/gallery/screens/ for ${missing[0]}.`);

const isNamed = row => [row.screen, routeOf(row)].some(name => command.args.includes(name));
const wanted = rows
  .filter(row => command.args.length === 0 || isNamed(row))
  .flatMap(row => statesOf(row).map(([name, state]) => ({ row, name, state })))
  .filter(({ name }) => options.state?.includes(name) ?? true)
  .flatMap(shot => shot.row.roles.map(role => ({ ...shot, role })))
  .filter(({ role }) => options.role?.includes(role) ?? true);
if (wanted.length === 0) command.error('No screen has that name, role and state.');

await withDemoPhone(async ({ server, newPhone }) => {
  const addressOf = await gatherPeople(server);
  const phoneOf = memoize(async (email?: string) => {
    const phone = await newPhone({
      viewport: { width, height },
      deviceScaleFactor: 1,
      reducedMotion: 'reduce',
    });
    const visit = { server, phone, page: phone.page };
    if (email) await follow(visit, [() => phone.signIn({ email }), putAway]);
    phone.page.setDefaultTimeout(15_000);
    return visit;
  });

  for (const { row, name, state, role } of wanted) {
    const file = `gallery/${options.size}/${row.screen}_${name}_${role}`;
    const visit = await phoneOf(addressOf(role, name));
    const faults = await capture(visit, row, state, { file, check: options.check }).catch(
      (error: Error) => [`not captured: ${error.message.slice(0, 400)}`],
    );
    console.log([file, ...faults].join('\n  ✗ '));
    if (faults.length > 0) process.exitCode = 1;
  }
});
