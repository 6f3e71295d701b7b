const sqliteCodes = /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)/;
// Whole classes (connection, resources, operator, system), a standby, and a dropped transaction.
const postgresCodes = /^((08|53|57|58)...|25006|25P03)$/;
const systemCodes =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH|NOSPC|DQUOT)$/;
// node-postgres gives these no code.
const driverMessages =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* is not queryable)/;

/** Whether the fault lies with the disk or the database, so that a later try may succeed. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    [sqliteCodes, postgresCodes, systemCodes].some(codes => codes.test(code)) ||
    driverMessages.test(error.message) ||
    isOutage(error.cause)
  );
}
