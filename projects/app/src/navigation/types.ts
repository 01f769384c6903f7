import type { ArticleSection, CityGuideSectionId, PlaceType } from "@leylek/shared";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Home: undefined;
  /** `shouldStartSearch` empties the search field and raises the keyboard. */
  Flights: { shouldStartSearch?: boolean } | undefined;
  Saved: undefined;
  /** `nearFlightId` is the saved departure whose gate orders the list. `placeType` opens its tab. */
  ShopAndDine: { nearFlightId?: string; placeType?: PlaceType } | undefined;
  Guide: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `flightNumber` is the number that the traveller searched or saved. */
  FlightDetail: { flightId: string; flightNumber?: string };
  PlaceDetail: { placeId: string };
  Services: { section?: ArticleSection } | undefined;
  Info: { section?: ArticleSection } | undefined;
  Article: { articleId: string };
  CityGuide: { sectionId?: CityGuideSectionId } | undefined;
  /** `pageId` is the id of the article or city guide section whose points are shown. */
  Map: { source: "articles" | "cityguide"; pageId: string };
  Settings: undefined;
  About: undefined;
};

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
