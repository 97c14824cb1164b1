import { Tabs } from 'expo-router/js-tabs';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import { TabBar } from '../../../components/navigation/TabBar';
import { useLaunchResume } from '../../../hooks/useLaunchResume';

export default function TabsLayout() {
  useLaunchResume();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home', tabBarIcon: House }} />
      <Tabs.Screen name="photos" options={{ title: 'Photos', tabBarIcon: Images }} />
      <Tabs.Screen name="insights" options={{ title: 'Insights', tabBarIcon: ChartColumn }} />
      <Tabs.Screen name="badges" options={{ title: 'Badges', tabBarIcon: Award }} />
      <Tabs.Screen name="learn" options={{ title: 'Learn', tabBarIcon: BookOpen }} />
    </Tabs>
  );
}
