import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "./types";

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["leylek://"],
  config: {
    // Puts the tabs under a linked screen, so that Back leads into the app.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: "",
          Flights: "flights",
          Saved: "saved",
          ShopAndDine: "places",
          Guide: "guide",
        },
      },
      FlightDetail: "flights/:flightId",
      PlaceDetail: "places/:placeId",
      Services: "services/:section?",
      Info: "info/:section?",
      Article: "articles/:articleId",
      CityGuide: "city-guide/:sectionId?",
      Map: "map/:source/:pageId",
      Settings: "settings",
      About: "about",
    },
  },
};
