import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    />
  );
}
