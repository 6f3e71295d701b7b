import type { Settings } from '../../platform/settings';

export const linkedRecords = { 'work-orders': 'work order', assets: 'asset', alerts: 'alert' };

type RecordPath = `${keyof typeof linkedRecords}/${string}`;

interface Origin {
  settings: Settings;
  /** Lets the app move to the record's organisation. */
  orgId?: string;
}

/** A web address that leads into the app, because mail programs strip `wrenchline://` links. */
export function appLink({ settings, orgId }: Origin, destination: RecordPath | 'join'): string {
  return `${settings.publicUrl}/open/${destination}${orgId ? `?org=${orgId}` : ''}`;
}

/** Opens a record with no request to the server, and so with no signal too. */
export function directLink({ settings, orgId }: Origin, path: string): string {
  const server = encodeURIComponent(new URL(settings.publicUrl).host);
  return `wrenchline://${path}${orgId ? `?org=${orgId}&server=${server}` : ''}`;
}
