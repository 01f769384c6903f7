import { LoaderCircle, Upload } from "lucide-react";
import { type ChangeEvent, type ReactElement, type Ref, useState } from "react";

import { type ApiError, type ApiResult, callAction } from "@/lib/api-result";
import { formatMegabytes } from "@/lib/format";

import { ErrorNotice } from "./error-notice";
import { useUploadTransition } from "./upload-transition";

interface FileUploadProps<Data> {
  label: string;
  hint: string;
  accept: string;
  maxBytes: number;
  uploadAction: (file: File) => Promise<ApiResult<Data>>;
  onUploaded: (data: Data) => void;
  ref?: Ref<HTMLInputElement>;
}

/** Uploads a file as soon as it is chosen or dropped. One over `maxBytes` is never sent. */
export function FileUpload<Data>({
  label,
  hint,
  accept,
  maxBytes,
  uploadAction,
  onUploaded,
  ref,
}: FileUploadProps<Data>): ReactElement {
  const [error, setError] = useState<ApiError | null>(null);
  const [isUploading, startUpload] = useUploadTransition();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Choosing the same file again fires no change event unless the input is cleared.
    target.value = "";
    if (!file) return;
    if (file.size > maxBytes) {
      const message = `${file.name} is ${formatMegabytes(file.size)}. Choose a file of ${formatMegabytes(maxBytes)} or less.`;
      setError({ code: "file_too_large", message });
      return;
    }
    setError(null);
    startUpload(async () => {
      const result = await callAction(() => uploadAction(file));
      if (result.error) setError(result.error);
      else onUploaded(result.data);
    });
  }

  return (
    <div className="space-y-3">
      <div className="relative flex items-center gap-4 rounded-xl border border-dashed border-control-border p-4 transition hover:bg-surface-variant has-focus-visible:outline-2">
        <span className="grid size-11 shrink-0 place-items-center rounded-xl bg-accent-tint text-accent">
          {isUploading ? <LoaderCircle size={20} className="animate-spin" /> : <Upload size={20} />}
        </span>
        <div>
          <p role="status" className="font-bold">
            {isUploading ? "Uploading…" : label}
          </p>
          <p className="text-detail text-secondary">
            {hint}, up to {formatMegabytes(maxBytes)}. Choose a file or drop it here.
          </p>
        </div>
        {/* The transparent input covers the box, so the browser handles clicks and drops. */}
        <input
          ref={ref}
          type="file"
          aria-label={label}
          accept={accept}
          onChange={handleChange}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
        />
      </div>
      {error && <ErrorNotice error={error} />}
    </div>
  );
}
