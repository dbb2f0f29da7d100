import { space, useIsWide } from '../../theme';

/** The margins of what stands above a list's rows. On a wide screen the list has side margins of its own. */
export const useGutter = () => ({ paddingHorizontal: useIsWide() ? 0 : space.lg, paddingBottom: space.xs });
