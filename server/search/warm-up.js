const SEARCH = new URL('run-search.js', import.meta.url);

/**
 * The service that readies each search thread, and the first as the server starts, without holding the start up.
 * Even for an empty library, starting a thread takes many times as long as a search.
 */
export function warmUpSearch({ lanes, log }) {
  lanes.prepareWith('search', SEARCH, 'loadCatalogue');
  const warming = lanes
    .run('search', SEARCH, 'loadCatalogue')
    .catch((error) => log.warn({ err: error }, 'search could not be warmed up'));
  return () => warming;
}
