import { expect, it } from "vitest";

import { sanitizeArticleHtml } from "./article-html";

it.each([
  "<h2>Fares</h2><p>From <strong>₺42</strong><br />each way</p>",
  "<table><thead><tr><th>Line</th></tr></thead><tbody><tr><td>M11</td></tr></tbody></table>",
  '<a href="https://example.com">web</a>',
  '<a href="http://example.com">web</a>',
  '<a href="tel:+902120000000">phone</a>',
  '<a href="mailto:help@example.com">mail</a>',
])("keeps %s", (html) => {
  expect(sanitizeArticleHtml(html)).toBe(html);
});

it.each([
  ["<p>Hi<script>alert(1)</script></p>", "<p>Hi</p>"],
  ['<p onclick="alert(1)" style="color:red">Hi</p>', "<p>Hi</p>"],
  ['<p><img src="https://example.com/pixel.png">Hi</p>', "<p>Hi</p>"],
  ['<a href="javascript:alert(1)">Hi</a>', "Hi"],
  ['<a href="ftp://example.com">Hi</a>', "Hi"],
  ['<a href="//example.com">Hi</a>', "Hi"],
  ['<a href="/staff">Hi</a>', "Hi"],
  ["<h1><b>Hi</b></h1>", "<h2><strong>Hi</strong></h2>"],
])("reduces %s to %s", (html, expectedHtml) => {
  expect(sanitizeArticleHtml(html)).toBe(expectedHtml);
});
