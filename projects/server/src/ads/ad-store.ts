import { adSchema } from "@leylek/shared";
import * as z from "zod";

import { createRecordStore } from "../content/record-store";

const storedAdSchema = adSchema.omit({ imageUrl: true }).extend({ creativeFileName: z.string() });
export type StoredAd = z.infer<typeof storedAdSchema>;

export const adStore = createRecordStore("ads", "ads", storedAdSchema);
