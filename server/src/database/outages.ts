/** SQLSTATE classes 08 (connection exception) and 57P (shutdown), and "too many connections". */
const OUTAGE_SQLSTATE = /^(08|57P|53300)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** node-postgres gives its own connection errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** PostgreSQL is the only service that the server connects to, so a socket error refers to it. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isDatabaseOutage);
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  const isSocketError = syscall !== undefined && SOCKET_ERROR_CODES.includes(code);
  return isSocketError || OUTAGE_SQLSTATE.test(code) || DRIVER_MESSAGE.test(error.message);
}
