import { Tabs } from 'expo-router/js-tabs';
import { Dock } from '@/ui';

export default function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <Dock {...props} />} />;
}
