import { readFile } from "node:fs/promises";
import path from "node:path";

import { renderSampleAds } from "@leylek/fixtures/ads";
import type { FixtureData } from "@leylek/fixtures/server";
import { loadInitialContent } from "@leylek/server/content/initial-content";
import type { LibraryPhoto } from "@leylek/server/content/photo-library";
import { buildPublicContent } from "@leylek/server/content/public-content";
import { renderLocationImage } from "@leylek/server/media/location-image";
import { getMediaUrl } from "@leylek/server/media/media-store";

import { listSampleAirlines, LOGO_MEDIA } from "./sample-flights";

/** Returns the server's airlines and initial content with `libraryPhotos`, and the sample ads. */
export async function loadSampleContent(
  publicUrl: string,
  now: Date,
  libraryPhotos: LibraryPhoto[] = [],
): Promise<Partial<FixtureData>> {
  const photos = libraryPhotos.map(({ key, credit }) => ({
    id: key,
    fileName: key,
    credit,
    sourceChecksum: null,
  }));
  const content = buildPublicContent({ ...(await loadInitialContent()), photos }, publicUrl, now);
  const sampleAds = await renderSampleAds();

  const media = { ...LOGO_MEDIA };
  for (const [fileName, image] of content.locationImages) {
    media[fileName] = () => renderLocationImage(image);
  }
  for (const { key, filePath } of libraryPhotos) {
    media[key] = async () => ({
      contentType: path.extname(filePath),
      content: await readFile(filePath),
    });
  }
  for (const { id, creative } of sampleAds) {
    media[`${id}.png`] = { contentType: "image/png", content: creative };
  }

  return {
    airlines: listSampleAirlines(publicUrl),
    places: content.placeList.places,
    articles: content.articleList.articles,
    cityGuideSections: content.cityGuide.sections,
    cityGuideAttribution: content.cityGuide.attribution,
    // The fixture server has one table of credits, so a sight keeps its credit from the guide.
    photoCredits: {
      ...content.placeList.photoCredits,
      ...content.articleList.photoCredits,
      ...content.cityGuide.photoCredits,
    },
    ads: sampleAds.map(({ creative, ...ad }) => ({
      ...ad,
      imageUrl: getMediaUrl(publicUrl, `${ad.id}.png`),
    })),
    media,
  };
}
