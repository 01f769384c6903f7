import { buildAd, buildArticle, buildPhotoCredit, buildPlace } from "@leylek/fixtures/factories";

export function buildStoredPlace(overrides = {}) {
  const { photos, side, featured, locationImageUrls, ...place } = buildPlace();
  return { ...place, photoKeys: [], isHidden: false, ...overrides };
}

export function buildStoredArticle(overrides = {}) {
  const { photos, ...article } = buildArticle({ id: "example-article" });
  return { ...article, photoKeys: [], isHidden: false, sortOrder: 1, ...overrides };
}

export function buildStoredPhoto(key, creditOverrides = {}) {
  const credit = buildPhotoCredit(creditOverrides);
  return { id: key, fileName: `${key}.webp`, credit, sourceChecksum: null };
}

export function buildStoredAd(overrides = {}) {
  const { imageUrl, ...ad } = buildAd();
  return { ...ad, creativeFileName: "creative.webp", ...overrides };
}
