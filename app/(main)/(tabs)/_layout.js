import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import { TabBar } from '../../../components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home', tabBarIcon: House }} />
      <Tabs.Screen name="photos" options={{ title: 'Photos', tabBarIcon: Images }} />
    </Tabs>
  );
}
