import { makeStyles, space, TOUCH_TARGET } from '../../../theme';

export const useDragStyles = makeStyles(({ colors }) => ({
  item: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  handle: { width: TOUCH_TARGET, marginRight: -space.md, zIndex: 1, alignItems: 'center', justifyContent: 'center' },
}));
