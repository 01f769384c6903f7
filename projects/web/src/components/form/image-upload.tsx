import { type ImageKind, MAX_IMAGE_BYTES } from "@leylek/shared/staff";
import type { ReactElement, Ref } from "react";

import { FileUpload } from "./file-upload";
import { uploadImage } from "./image-actions";

interface ImageUploadProps {
  kind: ImageKind;
  label: string;
  onUploaded: (fileName: string) => void;
  ref?: Ref<HTMLInputElement>;
}

export function ImageUpload({ kind, onUploaded, ...props }: ImageUploadProps): ReactElement {
  return (
    <FileUpload
      {...props}
      hint="JPEG, PNG or WebP"
      accept="image/jpeg,image/png,image/webp"
      maxBytes={MAX_IMAGE_BYTES}
      uploadAction={(file) => uploadImage(kind, file)}
      onUploaded={({ fileName }) => onUploaded(fileName)}
    />
  );
}
