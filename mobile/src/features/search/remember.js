import { rememberSearch } from '../../api/search';
import { hasWords, toStored } from './searchParams';

/** Adds a search to the recent ones. Losing a line of history is not worth a message. */
export const remember = (search) => hasWords(search) && rememberSearch(toStored(search)).catch(() => {});
