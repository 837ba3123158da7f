import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { ROUTES, type PageParams } from './routes';
import { TAB_ICONS, TabBar, tabOf, type Tab } from './TabBar';

type TabParams = Record<`${Tab}Tab`, NavigatorScreenParams<PageParams> | undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabParams, PageParams {}
  }
}

const Bottom = createBottomTabNavigator();
const Pages = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

/** Every tab can show every page, so "Back" always leads to where the skipper came from. */
function TabStack() {
  return (
    <Pages.Navigator initialRouteName={tabOf(useRoute().name)} screenOptions={NO_HEADER}>
      {Object.entries(ROUTES).map(([name, screen]) => (
        <Pages.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Pages.Navigator>
  );
}

export function Tabs() {
  return (
    <Bottom.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={NO_HEADER}>
      {Object.keys(TAB_ICONS).map((tab) => (
        <Bottom.Screen key={tab} name={`${tab}Tab`} component={TabStack} />
      ))}
    </Bottom.Navigator>
  );
}
