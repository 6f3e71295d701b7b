import { compact } from 'es-toolkit';
import { isLoopback } from '../platform/is-loopback';
import type { Settings } from '../platform/settings';

/** Advice on settings that are valid, and yet unlikely to be what the host wants. */
export function reviewSettings({
  host,
  publicUrl,
  smtpUrl,
  signup,
  trustProxy,
}: Settings): string[] {
  const { protocol, hostname } = new URL(publicUrl);
  const isExposed = !isLoopback(host) || !isLoopback(hostname);
  return compact([
    !smtpUrl &&
      'Set SMTP_URL to send codes, invitations and alerts. Until then, sign in with a code from ' +
        '"wrenchline sign-in-code you@example.com".',
    protocol !== 'https:' &&
      'Phones need HTTPS. Put a proxy such as Caddy in front, and set PUBLIC_URL to its address.',
    protocol === 'https:' &&
      !trustProxy &&
      "Set TRUST_PROXY to the proxy's address, or everyone shares one limit on sign-in calls.",
    isExposed &&
      signup === 'open' &&
      'Anyone who reaches this server can create an organisation. Set SIGNUP=invite-only.',
  ]);
}
