const SEARCH = new URL('run-search.js', import.meta.url);
/** A smaller library loads too quickly for the first search to notice. */
const LARGE_LIBRARY = 5000;

async function warmUp({ db, lanes }) {
  const beyond = db.read.selectFrom('searchEntries').select('number').limit(1).offset(LARGE_LIBRARY);
  if (await beyond.executeTakeFirst()) await lanes.run('search', SEARCH, 'loadCatalogue');
}

/** The service that readies each search thread, and the first as the server starts, without holding the start up. */
export function warmUpSearch(context) {
  context.lanes.prepareWith('search', SEARCH, 'loadCatalogue');
  const warming = warmUp(context).catch((error) => context.log.warn({ err: error }, 'search could not be warmed up'));
  return () => warming;
}
