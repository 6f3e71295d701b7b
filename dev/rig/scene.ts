import type { Me } from '@domain/api/accounts';
import type { Role } from '@domain/vocabulary';
import { kebabCase, once } from 'es-toolkit';
import { withBearer, type ApiClient, type Resource } from './api-client';
import type { LocalServer } from './local-server';
import { clientOf, type Host } from './sign-in';

/** A signed-in member. `id` is the member's. */
export type Person = ApiClient & { id: string; email: string; name: string };

type Fields = Record<string, unknown>;

/** One organisation, filled through the API. Whatever a step is not told, it makes up. */
export class Scene<Server extends Host = LocalServer> {
  #count = 0;
  readonly #someSite = once(() => this.addSite());
  readonly #someTeam = once(() => this.addTeam());

  private constructor(
    readonly server: Server,
    readonly id: string,
    readonly admin: Person,
    private readonly mailDomain: string,
  ) {}

  static async create<Server extends Host>(
    server: Server,
    name = 'Alder Quay',
    timeZone = 'UTC',
  ): Promise<Scene<Server>> {
    const mailDomain = `${kebabCase(name)}.example`;
    const admin = { email: `helen@${mailDomain}`, name: 'Helen Osei' };
    const client = clientOf(server, admin.email);
    const { id } = await client.create('/organizations', {
      name,
      timeZone,
      displayName: admin.name,
    });
    const { memberships } = (await client.get('/me')).body as Me;
    const memberId = memberships.find(({ orgId }) => orgId === id)?.id ?? '';
    return new Scene(server, id, Object.assign(client, admin, { id: memberId }), mailDomain);
  }

  async addMember(
    role: Role,
    { name = `${role} ${++this.#count}`, teamIds = [] }: { name?: string; teamIds?: string[] } = {},
  ): Promise<Person> {
    const email = `${kebabCase(name)}@${this.mailDomain}`;
    const invitation = await this.admin.create('/invitations', { email, role, teamIds });
    const client = clientOf(this.server, email, this.id);
    const { id } = await client.create(`/invitations/${invitation.id}/accept`, {
      displayName: name,
    });
    return Object.assign(client, { id, email, name });
  }

  addTeam(fields?: Fields): Promise<Resource> {
    return this.admin.create('/teams', { name: `Team ${++this.#count}`, ...fields });
  }

  addSite(fields?: Fields): Promise<Resource> {
    return this.admin.create('/sites', { name: `Site ${++this.#count}`, ...fields });
  }

  async addAsset(fields?: Fields): Promise<Resource> {
    const siteId = fields?.siteId ?? (await this.#someSite()).id;
    return this.admin.create('/assets', { siteId, name: `Fridge ${++this.#count}`, ...fields });
  }

  async addSensor(fields?: Fields): Promise<Resource> {
    return this.admin.create('/sensors', {
      assetId: fields?.assetId ?? (await this.addAsset()).id,
      name: 'Fridge air',
      metric: 'temperature',
      unit: '°C',
      externalDeviceId: `probe-${++this.#count}`,
      ...fields,
    });
  }

  /** `fields` gives the scope. Unless told otherwise the rule is "above 8 for 10 minutes". */
  async addRule(fields: Fields): Promise<Resource> {
    return this.admin.create('/workflow-rules', {
      comparator: 'gt',
      threshold: 8,
      sustainMinutes: 10,
      titleTemplate: '{sensor} too warm: {value}',
      priority: 'urgent',
      teamId: fields.teamId ?? (await this.#someTeam()).id,
      assignMode: 'least_open',
      cooldownMinutes: 0,
      ...fields,
    });
  }

  /** `fields` gives `firstDueAt`. Unless told otherwise the schedule is weekly, by the calendar. */
  async addSchedule(fields: Fields): Promise<Resource> {
    return this.admin.create('/schedules', {
      title: `Round ${++this.#count}`,
      basis: 'calendar',
      every: 1,
      unit: 'week',
      priority: 'medium',
      teamId: fields.teamId ?? (await this.#someTeam()).id,
      assignMode: 'least_open',
      ...fields,
    });
  }

  addOrder(fields?: Fields): Promise<Resource> {
    return this.admin.create('/work-orders', {
      title: `Job ${++this.#count}`,
      priority: 'medium',
      ...fields,
    });
  }

  /** A client that holds a new ingest key. */
  async addGateway(): Promise<ApiClient & { id: string; key: string }> {
    const { id, key } = await this.admin.create<{ id: string; key: string }>('/ingest-keys', {
      name: `Gateway ${++this.#count}`,
    });
    return Object.assign(withBearer(this.server.url, key), { id, key });
  }
}
