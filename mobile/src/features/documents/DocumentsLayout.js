import { Stack } from 'expo-router';

/** Each folder that is opened is a screen of its own inside the tab, so that Back returns to the one before. */
export const DocumentsLayout = () => <Stack screenOptions={{ headerShown: false, animation: 'none' }} />;
