import { useEffect } from 'react';
import { useResource } from '../api/queries';
import { useSession } from './session';

const EVERY_MINUTE = { refetchInterval: 60_000, persist: false };

/** Keeps the session's user and workspace current, so that a new role shows its actions without signing in again. */
export function useFreshProfile() {
  const { data: user } = useResource('/me', {}, EVERY_MINUTE);
  const { data: workspace } = useResource('/workspace', {}, EVERY_MINUTE);
  useEffect(() => {
    if (user && workspace && user.id === useSession.getState().user?.id) useSession.setState({ user, workspace });
  }, [user, workspace]);
}
