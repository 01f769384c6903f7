import { ARTICLE_HTML_TAGS } from "@leylek/shared";
import sanitizeHtml from "sanitize-html";

const LINK_SCHEMES = ["https", "http", "tel", "mailto"];

function hasAllowedScheme(href = ""): boolean {
  return LINK_SCHEMES.some((scheme) => href.toLowerCase().startsWith(`${scheme}:`));
}

const SANITIZER_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [...ARTICLE_HTML_TAGS],
  allowedAttributes: { a: ["href"] },
  allowedSchemes: LINK_SCHEMES,
  transformTags: { b: "strong", i: "em", h1: "h2", h4: "h3" },
  // allowedSchemes accepts a relative link, which has no base URL in the app.
  exclusiveFilter: ({ tag, attribs }) =>
    tag === "a" && !hasAllowedScheme(attribs.href) ? "excludeTag" : false,
};

/** Keeps ARTICLE_HTML_TAGS and links with a scheme in LINK_SCHEMES. Other links become text. */
export function sanitizeArticleHtml(html: string): string {
  return sanitizeHtml(html, SANITIZER_OPTIONS).trim();
}
