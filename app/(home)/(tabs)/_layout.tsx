import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { afterFirstSteps, useIsSettledIn } from '@/components/signIn/FirstSteps';

export default function TabsLayout() {
  const isSettledIn = useIsSettledIn();
  return (
    <Tabs
      backBehavior="none"
      screenLayout={afterFirstSteps}
      tabBar={(props) => isSettledIn && <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    />
  );
}
