import { Redirect, Stack } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../auth/session';
import { useFreshProfile } from '../auth/useFreshProfile';
import { HeaderToolsSlot } from '../components/ui/screen/screenLayout';
import { useAddress } from '../platform/useAddress';
import { useAlerts } from '../push/useAlerts';
import { makeStyles, useIsWide } from '../theme';
import { HeaderTools } from './HeaderTools';
import { SideRail } from './SideRail';

const TOOLS = <HeaderTools />;

function SignedIn() {
  useFreshProfile();
  useAlerts();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <HeaderToolsSlot value={TOOLS}>
      <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
        {useIsWide() && <SideRail />}
        <View style={styles.screens}>
          <Stack screenOptions={{ headerShown: false }} />
        </View>
      </View>
    </HeaderToolsSlot>
  );
}

/** Remembers where the visitor was going, unless they chose to sign out: the next person starts at Home. */
function ToSignIn() {
  const [next] = useState(useAddress());
  const leftByChoice = useSession((session) => session.ended === 'signedOut');
  return <Redirect href={leftByChoice || next === '/' ? '/sign-in' : `/sign-in?next=${encodeURIComponent(next)}`} />;
}

export function SignedInLayout() {
  const userId = useSession((session) => session.user?.id);
  return userId ? <SignedIn key={userId} /> : <ToSignIn />;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.bar },
  screens: { flex: 1 },
}));
