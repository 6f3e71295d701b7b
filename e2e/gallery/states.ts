import type { Who } from './people';
import { fault, goOffline, type Step } from './steps';

export interface State {
  /** Taken before the app starts. */
  first?: Step[];
  /** Taken before the last step of the path, so that only the screen itself is affected. */
  before?: Step[];
  after?: Step[];
  /** Also takes a picture of each further screenful. */
  scrolls?: boolean;
}

const lengthen = (key: string, value: unknown) =>
  typeof value === 'string' && /^(name|title|location)$|Name$/.test(key)
    ? `${value} of the North-East Riverside Annexe`
    : value;

const lengthenNames: Step = ({ page }) =>
  page.route(/^(?!.*\/(preview|photos|health))/, async route => {
    const response = await route.fetch();
    const text = await response.text();
    await route.fulfill({ response, body: text && JSON.stringify(JSON.parse(text, lengthen)) });
  });

const states = {
  loaded: { scrolls: true },
  loading: { before: [fault('delay')] },
  error: { before: [fault('fail')] },
  offline: { after: [goOffline] },
  'offline-unsaved': { before: [fault('offline')] },
  long: { first: [lengthenNames], scrolls: true },
  /** As a member of an organisation that holds nothing yet. */
  empty: {},
} satisfies Record<string, State>;

type StateName = keyof typeof states;

export const ofRecord: StateName[] = [
  'loaded',
  'loading',
  'error',
  'offline',
  'offline-unsaved',
  'long',
];
export const ofList: StateName[] = [...ofRecord, 'empty'];

export interface Row {
  /** The route's name. What follows a dot tells several rows of one route apart. */
  screen: string;
  roles: Who[];
  /** From the first screen that the app shows. */
  path: Step[];
  /** The app fetches this screen's data before it opens, so a fault has to come at the start. */
  loadsAhead?: boolean;
  /** Only `loaded`, unless given. */
  states?: StateName[];
  /** States of its own, such as a sheet or a form's errors: the steps from the loaded screen. */
  also?: Record<string, Step[]>;
}

export function statesOf({ states: names = ['loaded'], also = {} }: Row): [string, State][] {
  return [
    ...names.map(name => [name, states[name]]),
    ...Object.entries(also).map(([name, after]) => [name, { after }]),
  ];
}

export const routeOf = ({ screen }: Row) => screen.split('.')[0];
