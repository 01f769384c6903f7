import { buildArticle, buildPlace } from "@leylek/fixtures/factories";

export function buildPlaceInput(overrides = {}) {
  return { ...buildPlace(), photos: [], isHidden: false, ...overrides };
}

export function buildArticleInput(overrides = {}) {
  return { ...buildArticle(), photos: [], sortOrder: 99, isHidden: false, ...overrides };
}
