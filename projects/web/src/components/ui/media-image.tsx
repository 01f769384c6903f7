import { getSizedPhotoUrl } from "@leylek/shared";
import { clsx } from "clsx";
import { ImageIcon } from "lucide-react";
import type { ReactElement } from "react";

/** Returns the path at which this project relays a media file, given its URL or its file name. */
export function getMediaPath(source: string): string {
  return `/media/${source.slice(source.lastIndexOf("/") + 1)}`;
}

export function AirlineLogo({ source }: { source: string }): ReactElement {
  return (
    <img
      src={getMediaPath(source)}
      alt=""
      loading="lazy"
      className="size-10 shrink-0 rounded-xl border bg-white object-contain"
    />
  );
}

interface ThumbnailProps {
  fileName: string | undefined;
  className?: string;
}

export function Thumbnail({ fileName, className = "size-11" }: ThumbnailProps): ReactElement {
  return (
    <span
      className={clsx(
        "flex shrink-0 items-center justify-center overflow-hidden rounded-xl bg-surface-variant text-secondary",
        className,
      )}
    >
      {fileName ? (
        <img
          src={getSizedPhotoUrl(getMediaPath(fileName), "thumbnail")}
          alt=""
          loading="lazy"
          className="size-full object-cover"
        />
      ) : (
        <ImageIcon size={18} />
      )}
    </span>
  );
}
