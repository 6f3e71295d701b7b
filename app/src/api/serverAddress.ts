// Matched here because React Native's URL class accepts any text.
const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z\d_-]+(?:\.[a-z\d_-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w\-./~%]*)?(?:[?#]\S*)?$/i;

/** A server's base URL from what someone typed or pasted, or `null` if that is no address. */
export function parseServerAddress(text: string): string | null {
  const [, scheme = 'https', host, path = ''] = ADDRESS.exec(text.trim()) ?? [];
  if (!host) {
    return null;
  }
  // The link in an invitation mail is the server's address followed by /open/.
  const basePath = path.replace(/\/open\/.*/, '').replace(/\/+$/, '');
  return `${scheme}://${host}`.toLowerCase() + basePath;
}

export const isUnencrypted = (serverUrl: string): boolean =>
  /^http:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])([:/]|$))/.test(serverUrl);
