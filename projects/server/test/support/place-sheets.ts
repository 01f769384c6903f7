import writeExcelFile from "write-excel-file/node";

import { planImport } from "../../src/place-import/import-plan";
import { readPlaceSheet } from "../../src/place-import/sheet-reader";

/** Each argument holds the rows of one worksheet. */
export function buildWorkbook(...worksheets) {
  const sheets = worksheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }));
  return writeExcelFile(sheets).toBuffer();
}

/** `file` is a Buffer, or CSV text. */
export async function planFile(file, storedPlaces = []) {
  const records = storedPlaces.map((content) => ({ id: content.id, content, version: 1 }));
  const { preview, writes } = planImport(await readPlaceSheet(Buffer.from(file)), records);
  return {
    ...preview,
    places: writes.map(({ current }) => current),
    errors: preview.rows.flatMap(({ rowNumber, errors }) =>
      errors.map((error) => ({ rowNumber, ...error })),
    ),
  };
}
