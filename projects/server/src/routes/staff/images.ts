import { imageKindSchema, MAX_IMAGE_BYTES } from "@leylek/shared/staff";
import { Router } from "express";
import * as z from "zod";

import type { ServerContext } from "../../context";
import { parseInput } from "../../http/parse-input";
import { uploadImage } from "../../staff/images";
import { getFile, parseFileBody } from "./file-body";

const uploadParametersSchema = z.object({ kind: imageKindSchema });

export function createImagesRouter(context: ServerContext): Router {
  return Router().post(
    "/images/:kind",
    parseFileBody(MAX_IMAGE_BYTES),
    async (request, response) => {
      const { kind } = parseInput(uploadParametersSchema, request.params);
      response.status(201).json(await uploadImage(context, kind, getFile(request)));
    },
  );
}
