import {
  type ArticleList,
  articleSectionSchema,
  type CityGuide,
  type CityGuideSectionContent,
  cityGuideSectionIdSchema,
  getLocalizedText,
  type PhotoCredits,
  type PlaceList,
  toAirportIsoTime,
  ZONES,
} from "@leylek/shared";

import { getLocationImageFileName, type LocationImage } from "../media/location-image";
import { getMediaUrl } from "../media/media-store";
import type { StoredArticle, StoredPhoto, StoredPlace } from "./content-stores";
import type { InitialContent } from "./initial-content";
import { isSightPhotoKey } from "./photo-library";

// The root order keeps I and İ together, where travellers in either language look for them.
const NAME_COLLATOR = new Intl.Collator("en", { numeric: true });

interface StoredContent extends InitialContent {
  photos: StoredPhoto[];
}

interface PublicContent {
  placeList: PlaceList;
  articleList: ArticleList;
  cityGuide: CityGuide;
  /** The images that `placeList` links to, keyed by media file name. */
  locationImages: Map<string, LocationImage>;
}

/** Replaces `photoKeys` with photo URLs, omitting each key that has no stored photo. */
function resolvePhotos<Content extends { photoKeys: string[] }>(
  contents: Content[],
  photos: StoredPhoto[],
  publicUrl: string,
): [(Omit<Content, "photoKeys"> & { photos: string[] })[], PhotoCredits] {
  const photosByKey = new Map(photos.map((photo) => [photo.id, photo]));
  const findPhotos = (keys: string[]): StoredPhoto[] =>
    keys.flatMap((key) => photosByKey.get(key) ?? []);
  const getPhotoUrl = (photo: StoredPhoto): string => getMediaUrl(publicUrl, photo.fileName);

  const usedPhotos = findPhotos(contents.flatMap(({ photoKeys }) => photoKeys));
  return [
    contents.map(({ photoKeys, ...content }) => ({
      ...content,
      photos: findPhotos(photoKeys).map(getPhotoUrl),
    })),
    Object.fromEntries(usedPhotos.map((photo) => [getPhotoUrl(photo), photo.credit])),
  ];
}

/** A photo of the city or the airport does not show a shop or restaurant. */
export function toPlacePhoto(photo: StoredPhoto): StoredPhoto {
  if (!isSightPhotoKey(photo.id)) return photo;
  return { ...photo, credit: { ...photo.credit, isIllustrative: true } };
}

export function comparePlaces(first: StoredPlace, second: StoredPlace): number {
  return NAME_COLLATOR.compare(
    getLocalizedText(first.name, "en"),
    getLocalizedText(second.name, "en"),
  );
}

export function compareArticles(first: StoredArticle, second: StoredArticle): number {
  const sections = articleSectionSchema.options;
  const sectionDifference = sections.indexOf(first.section) - sections.indexOf(second.section);
  return sectionDifference || first.sortOrder - second.sortOrder;
}

export function compareSections(
  first: CityGuideSectionContent,
  second: CityGuideSectionContent,
): number {
  const ids = cityGuideSectionIdSchema.options;
  return ids.indexOf(first.id) - ids.indexOf(second.id);
}

/** Builds the responses of the content routes. Hidden records are left out. */
export function buildPublicContent(
  content: StoredContent,
  publicUrl: string,
  changedAt: Date,
): PublicContent {
  const locationImages = new Map<string, LocationImage>();
  function registerLocationImage(image: LocationImage): string {
    const fileName = getLocationImageFileName(image);
    locationImages.set(fileName, image);
    return getMediaUrl(publicUrl, fileName);
  }

  const visiblePlaces = content.places
    .filter(({ isHidden }) => !isHidden)
    .sort(comparePlaces)
    .map(({ isHidden, ...place }) => ({
      ...place,
      side: ZONES[place.zone].side,
      featured: place.featuredRank !== null,
      locationImageUrls: {
        light: registerLocationImage({ location: place, colorScheme: "light" }),
        dark: registerLocationImage({ location: place, colorScheme: "dark" }),
      },
    }));
  const visibleArticles = content.articles
    .filter(({ isHidden }) => !isHidden)
    .sort(compareArticles)
    .map(({ isHidden, sortOrder, ...article }) => article);
  const orderedSections = content.cityGuideSections.toSorted(compareSections);

  const { photos, cityGuideAttribution: attribution } = content;
  const [places, placeCredits] = resolvePhotos(visiblePlaces, photos.map(toPlacePhoto), publicUrl);
  const [articles, articleCredits] = resolvePhotos(visibleArticles, photos, publicUrl);
  const [sections, sectionCredits] = resolvePhotos(orderedSections, photos, publicUrl);
  const updatedAt = toAirportIsoTime(changedAt);
  return {
    placeList: { places, photoCredits: placeCredits, updatedAt },
    articleList: { articles, photoCredits: articleCredits, updatedAt },
    cityGuide: { sections, attribution, photoCredits: sectionCredits, updatedAt },
    locationImages,
  };
}
