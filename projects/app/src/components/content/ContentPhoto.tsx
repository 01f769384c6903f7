import { getSizedPhotoUrl, type PhotoSize } from "@leylek/shared";
import type { ReactElement } from "react";

import RemoteImage from "../ui/RemoteImage";
import CategoryPlaceholder, { type CategoryPlaceholderProps } from "./CategoryPlaceholder";

interface ContentPhotoProps extends CategoryPlaceholderProps {
  url: string | undefined;
  size: PhotoSize;
}

/** Fills its parent with a photo, or with the placeholder while there is none to show. */
export default function ContentPhoto({
  url,
  size,
  ...placeholderProps
}: ContentPhotoProps): ReactElement {
  const placeholder = <CategoryPlaceholder {...placeholderProps} />;
  if (url === undefined) return placeholder;
  return <RemoteImage url={getSizedPhotoUrl(url, size)} placeholder={placeholder} />;
}
