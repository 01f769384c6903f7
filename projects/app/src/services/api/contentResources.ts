import {
  type AdList,
  adListSchema,
  adSchema,
  type ArticleList,
  articleListSchema,
  articleSchema,
  type CityGuide,
  cityGuideSchema,
  cityGuideSectionSchema,
  type PlaceList,
  placeListSchema,
  placeSchema,
  type Weather,
  weatherSchema,
} from "@leylek/shared";
import { millisecondsInMinute } from "date-fns/constants";
import type * as z from "zod";

import { keepValidRecords, type Resource } from "./resource";

const WEATHER_REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

/** Each screen revalidates when it opens: a 304 is small, and a failure shows the offline banner. */
function defineContentResource<Data>(path: string, schema: z.ZodType<Data>): Resource<Data> {
  return { path, parseBody: (body) => schema.parse(body), maxAgeMs: 0 };
}

export const PLACES_RESOURCE = defineContentResource<PlaceList>(
  "/places",
  placeListSchema.extend({ places: keepValidRecords(placeSchema) }),
);

export const ARTICLES_RESOURCE = defineContentResource<ArticleList>(
  "/articles",
  articleListSchema.extend({ articles: keepValidRecords(articleSchema) }),
);

export const CITY_GUIDE_RESOURCE = defineContentResource<CityGuide>(
  "/cityguide",
  cityGuideSchema.extend({ sections: keepValidRecords(cityGuideSectionSchema) }),
);

export const ADS_RESOURCE = defineContentResource<AdList>(
  "/ads",
  adListSchema.extend({ ads: keepValidRecords(adSchema) }),
);

export const WEATHER_RESOURCE: Resource<Weather> = {
  ...defineContentResource("/weather", weatherSchema),
  refreshIntervalMs: WEATHER_REFRESH_INTERVAL_MS,
};
