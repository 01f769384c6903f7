import type { ImageKind } from "@leylek/shared/staff";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { getMediaPath } from "@/components/ui/media-image";

import { FieldError } from "./field";
import { ImageUpload } from "./image-upload";

interface ImageFieldProps {
  /** The path of the image's file name in the form. */
  name: string;
  kind: ImageKind;
  noun: string;
  previewClassName: string;
}

export function ImageField({ name, kind, noun, previewClassName }: ImageFieldProps): ReactElement {
  const {
    field: { value: fileName, onChange, ref },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <>
      {fileName && (
        <img
          src={getMediaPath(fileName)}
          alt={`The current ${noun}`}
          className={clsx("rounded-2xl border bg-white", previewClassName)}
        />
      )}
      <ImageUpload
        ref={ref}
        kind={kind}
        label={`${fileName ? "Replace" : "Upload"} the ${noun}`}
        onUploaded={onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
