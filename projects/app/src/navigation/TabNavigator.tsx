import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Bookmark from "lucide-react-native/icons/bookmark";
import Compass from "lucide-react-native/icons/compass";
import House from "lucide-react-native/icons/house";
import Plane from "lucide-react-native/icons/plane";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import type { ReactElement } from "react";

import { useLocalization } from "../i18n/useLocalization";
import FlightsScreen from "../screens/FlightsScreen";
import GuideScreen from "../screens/GuideScreen";
import HomeScreen from "../screens/HomeScreen";
import SavedScreen from "../screens/SavedScreen";
import ShopAndDineScreen from "../screens/ShopAndDineScreen";
import TabBar from "./TabBar";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
  };
}

export default function TabNavigator(): ReactElement {
  const { t } = useLocalization();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t("homeFlights.tab"), House)}
      />
      <Tab.Screen
        name="Flights"
        component={FlightsScreen}
        options={createTabOptions(t("flightList.title"), Plane)}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={createTabOptions(t("saved.tab"), Bookmark)}
      />
      <Tab.Screen
        name="ShopAndDine"
        component={ShopAndDineScreen}
        options={createTabOptions(t("places.title"), ShoppingBag)}
      />
      <Tab.Screen
        name="Guide"
        component={GuideScreen}
        options={createTabOptions(t("guide.title"), Compass)}
      />
    </Tab.Navigator>
  );
}
