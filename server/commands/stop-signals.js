/** Calls `stop` at the first signal, and outlives any more: under `npm start`, one sent to the group arrives twice. */
export function onStopSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}
