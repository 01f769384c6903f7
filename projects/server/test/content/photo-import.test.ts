import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { photoStore } from "../../src/content/content-stores";
import { importLibraryPhoto } from "../../src/content/photo-import";
import { readPhotoLibrary } from "../../src/content/photo-library";
import { createMigratedDatabase } from "../support/migrated-database";
import { runCommand } from "../support/run-command";
import { createTestDirectory } from "../support/test-directory";
import { createImage } from "../support/test-images";

const NOW = new Date("2027-01-09T10:52:00Z");
const JPEG = await createImage(60, 40).jpeg().toBuffer();

let testDatabase;
beforeAll(async () => {
  testDatabase = await createMigratedDatabase();
});
afterAll(() => testDatabase.drop());

function createLibrary(files, creditOverrides = {}) {
  const credits = Object.keys(files).map((file) => ({
    file,
    author: "Ayşe",
    license: "CC0",
    ...creditOverrides,
  }));
  return createTestDirectory({ ...files, "credits.json": JSON.stringify(credits) });
}

describe("readPhotoLibrary", () => {
  it.each([
    ["dining-latte.jpg", {}, { isIllustrative: true }],
    ["city-galata.jpg", {}, { isIllustrative: false }],
    ["airport-hall.jpg", {}, { isIllustrative: false }],
    ["kafe-front.jpg", { isIllustrative: false }, { isIllustrative: false }],
    ["tea.jpg", { author: null, sourceUrl: "https://example.com/1" }, { author: "example.com" }],
  ])("credits %s with the entry %o as %o", async (file, entry, expectedCredit) => {
    const [photo] = await readPhotoLibrary(await createLibrary({ [file]: JPEG }, entry));

    expect(photo.credit).toMatchObject(expectedCredit);
  });

  it.each([
    [{ license: undefined }, "[0].license"],
    [{ sourceUrl: "javascript:alert(1)" }, "[0].sourceUrl"],
    [{ file: "../tea.jpg" }, "expected a file name without a directory"],
  ])("rejects the entry %o", async (entry, expectedCause) => {
    const directory = await createLibrary({ "tea.jpg": JPEG }, entry);

    await expect(readPhotoLibrary(directory)).rejects.toThrow(expectedCause);
  });

  it("rejects two files with the same key", async () => {
    const directory = await createLibrary({ "tea.jpg": JPEG, "tea.png": JPEG });

    await expect(readPhotoLibrary(directory)).rejects.toThrow('duplicate key "tea"');
  });
});

describe("importLibraryPhoto", () => {
  async function importFile(file, content, creditOverrides) {
    const [photo] = await readPhotoLibrary(
      await createLibrary({ [file]: content }, creditOverrides),
    );
    return importLibraryPhoto(testDatabase.database, photo, NOW);
  }

  it("skips a photo that was imported before", async () => {
    await importFile("same.jpg", JPEG);

    expect(await importFile("same.jpg", JPEG)).toBe("unchanged");
  });

  it("updates a photo whose file changed", async () => {
    await importFile("file.jpg", JPEG);

    const changedFile = await createImage(60, 40, "red").jpeg().toBuffer();

    expect(await importFile("file.jpg", changedFile)).toBe("updated");
  });

  it("updates a photo whose credit changed", async () => {
    await importFile("credit.jpg", JPEG);

    await importFile("credit.jpg", JPEG, { author: "Deniz" });

    const { content } = await photoStore.findRecord(testDatabase.database, "credit");
    expect(content.credit.author).toBe("Deniz");
  });
});

describe("the import-photos command", () => {
  function runImportCommand(...commandArguments) {
    return runCommand(testDatabase.url, ["import-photos", ...commandArguments]);
  }

  it("prints its progress and totals", async () => {
    const { stdout } = await runImportCommand(
      await createLibrary({ "a.jpg": JPEG, "b.jpg": JPEG }),
    );

    expect(stdout).toBe(
      "[1/2] a.jpg added\n[2/2] b.jpg added\nPhotos: 2 added, 0 updated, 0 unchanged, 0 failed\n",
    );
  });

  it("names an invalid photo, imports the others and exits with 1", async () => {
    const directory = await createLibrary({ "invalid.jpg": "text", "valid.jpg": JPEG });

    await expect(runImportCommand(directory)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("invalid.jpg failed: Image must be JPEG, PNG or WebP"),
      stdout: expect.stringContaining("[2/2] valid.jpg added"),
    });
  });

  it("names the missing credits.json", async () => {
    await expect(runImportCommand(await createTestDirectory({}))).rejects.toThrow(
      /credits\.json: ENOENT/,
    );
  });

  it("prints its usage without a directory", async () => {
    await expect(runImportCommand()).rejects.toThrow("Usage: npm run photos:import");
  });
});
