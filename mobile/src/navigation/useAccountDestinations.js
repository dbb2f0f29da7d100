import { hasPermission } from '../../../domain/permissions.js';
import { useUser } from '../auth/session';
import { ACCOUNT_DESTINATIONS } from './destinations';

export function useAccountDestinations() {
  const user = useUser();
  return ACCOUNT_DESTINATIONS.filter(({ permission }) => !permission || hasPermission(user, permission));
}
