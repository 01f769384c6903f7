import { expect, it } from "vitest";

import { createTestDirectory } from "../../test/support/test-directory";
import { loadInitialContent } from "./initial-content";

const PAGE_YAML = `
title: { en: Metro }
summary: { en: Trains }
body: { en: <p>Trains</p> }
updatedAt: 2027-01-09T09:00:00+03:00`;

function buildBrandYaml(outletFields) {
  return `[{ name: Kafe, description: { en: Coffee }, outlets: [{ id: kafe, ${outletFields} }] }]`;
}

async function loadFiles(files) {
  const directory = await createTestDirectory({
    "places/coffee.yaml": buildBrandYaml("zone: pier_f"),
    "articles/transport/20-metro-m11.yaml": PAGE_YAML,
    "city-guide/see.yaml": PAGE_YAML,
    "city-guide/eat.yaml": PAGE_YAML,
    "city-guide/getting_to_city.yaml": PAGE_YAML,
    "city-guide/layover_tips.yaml": PAGE_YAML,
    "city-guide/attribution.yaml": "en: Leylek",
    ...files,
  });
  return loadInitialContent(directory);
}

it("builds a place from its brand, outlet and file name", async () => {
  const { places } = await loadFiles({});

  expect(places).toMatchObject([
    {
      id: "kafe",
      type: "dining",
      category: "coffee",
      name: { en: "Kafe", tr: "Kafe" },
      floor: null,
      hours: null,
      open24: false,
    },
  ]);
});

it.each([
  ["24h", { open24: true, hours: null }],
  ["06:00-22:00", { open24: false, hours: Array(7).fill({ open: "06:00", close: "22:00" }) }],
])("reads the hours %s", async (hours, expectedFields) => {
  const { places } = await loadFiles({
    "places/coffee.yaml": buildBrandYaml(`zone: pier_f, hours: "${hours}"`),
  });

  expect(places).toMatchObject([expectedFields]);
});

it("takes the section, order and id of an article from its path", async () => {
  const { articles } = await loadFiles({});

  expect(articles).toMatchObject([{ id: "metro-m11", section: "transport", sortOrder: 20 }]);
});

it.each([
  ["places/coffee.yaml", "outlets[0].zone", buildBrandYaml("zone: pier_z")],
  ["places/coffee.yaml", "HH:mm", buildBrandYaml("zone: pier_f, hours: 6-22")],
  ["places/coffee.yaml", 'Unrecognized key: "flor"', buildBrandYaml("zone: pier_f, flor: 2")],
  ["places/coffee.yaml", "at line 1", "[{ name: "],
  ["places/sweets.yaml", 'duplicate id "kafe"', buildBrandYaml("zone: pier_f")],
  ["places/tea.yaml", "Invalid option", "[]"],
  ["articles/transport/taxi.yaml", "<NN>-<id>.yaml", PAGE_YAML],
  ["city-guide/see.yaml", "summary", "title: { en: See }"],
])("rejects an invalid %s and names %s", async (relativePath, expectedCause, yaml) => {
  const error = await loadFiles({ [relativePath]: yaml }).catch((reason) => reason);

  expect(error.message).toContain(relativePath);
  expect(error.message).toContain(expectedCause);
});
