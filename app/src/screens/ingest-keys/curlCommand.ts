/** One word of a POSIX shell, whatever the text holds. */
const quote = (text: string) => `'${text.replaceAll("'", "'\\''")}'`;

export function curlCommand(
  serverUrl: string,
  key: string,
  externalDeviceId = 'DEVICE-ID',
): string {
  return [
    `curl ${quote(`${serverUrl}/ingest`)}`,
    `-H ${quote(`Authorization: Bearer ${key}`)}`,
    `-H ${quote('Content-Type: application/json')}`,
    `-d ${quote(JSON.stringify({ externalDeviceId, value: 4.5 }))}`,
  ].join(' ');
}
