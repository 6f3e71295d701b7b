import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMember } from '../hooks/useSession';
import { useRefusalToasts } from '../screens/not-sent/useRefusalToasts';
import { useInvitationLink } from '../screens/setup/useInvitationLink';
import { destinationsOf } from './destinations';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';
import { useAppNavigation } from './useAppNavigation';
import { usePushTaps } from './usePushTaps';
import { useRecordLinks } from './useRecordLinks';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const destinations = destinationsOf(useMember().role);
  const renderBar = (props: BottomTabBarProps) => <TabBar {...props} destinations={destinations} />;
  const navigation = useAppNavigation();
  useRecordLinks();
  usePushTaps();
  useInvitationLink(id => navigation.navigate('AcceptInvite', { id }));
  useRefusalToasts();

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={ScreenBoundary}
      tabBar={renderBar}
    >
      {destinations.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
