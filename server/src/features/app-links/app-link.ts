import type { Settings } from '../../platform/settings';

type Destination = `${'work-orders' | 'assets' | 'alerts'}/${string}` | 'join';

/** A web address that leads into the app, because mail programs strip `wrenchline://` links. */
export function appLink(settings: Settings, destination: Destination): string {
  return `${settings.publicUrl}/open/${destination}`;
}
