// Connection failures, a server that is starting or stopping, one with no connection to spare, and lasting contention.
const OUTAGE_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0[123]|53300|25P03|40001|40P01|SQLITE_BUSY.*)$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether the database failed for a reason that passes, so that the same request may succeed later. */
export const isOutage = (error) => OUTAGE_CODES.test(error.code ?? '') || OUTAGE_MESSAGES.test(error.message);
