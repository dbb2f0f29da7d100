import { Screen } from './Screen';
import { NoData } from '../queryStates';

/** Holds an edit form back until its record is here, and fresh if the server can be reached. Takes `Screen`'s props. */
export function WhenLoaded({ query, children, ...screen }) {
  const isReady = query.data !== undefined && (query.isFetchedAfterMount || !query.isFetching);
  if (isReady) return children(query.data);
  return (
    <Screen width="form" {...screen}>
      <NoData query={query} />
    </Screen>
  );
}
