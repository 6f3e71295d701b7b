import { noop } from 'es-toolkit';
import { destination, pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

const secrets = [
  // Whatever `newSecret` makes.
  /\bwl[a-z]+_[\w-]{20,}/g,
  /(?<=[?&](key|password)=)[^&\s"\\]+/g,
  // The password in a URL.
  /(?<=:\/\/[^\s"\\/:]{0,200}:)[^\s"\\/]+(?=@)/g,
];

/** Drivers attach rows, parameters and connections to their errors, so only these few are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause ? describeError(cause) : undefined };
}

/** If the log's own disk fills up, lines are lost and the server carries on. */
function standardOutput(): DestinationStream {
  return destination({ sync: true, maxLength: 2 ** 20 }).on('error', noop);
}

/** A line of JSON for each event. The masking also covers what libraries choose to log. */
export function createLog(stream = standardOutput()): Logger {
  return pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: level => ({ level }) },
      serializers: { err: describeError },
      hooks: {
        streamWrite: line =>
          secrets.reduce((text, secret) => text.replace(secret, '[hidden]'), line),
      },
    },
    stream,
  );
}
