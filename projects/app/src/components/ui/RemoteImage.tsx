import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

const MAX_ATTEMPT_COUNT = 2;

interface RemoteImageProps {
  url: string;
  /** Shown until the image has loaded, and for good when it fails. */
  placeholder: ReactNode;
  /** Called when the retry has failed too. */
  onFailure?: (url: string) => void;
}

/** Fills its parent with the image at `url`, and retries once. */
export default function RemoteImage({
  url,
  placeholder,
  onFailure,
}: RemoteImageProps): ReactElement {
  // Both states name their URL, because a list reuses this component for other images.
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [failure, setFailure] = useState({ url, count: 0 });
  const failureCount = failure.url === url ? failure.count : 0;

  function handleError(): void {
    setFailure({ url, count: failureCount + 1 });
    if (failureCount + 1 === MAX_ATTEMPT_COUNT) onFailure?.(url);
  }

  return (
    <>
      {loadedUrl !== url && placeholder}
      {failureCount < MAX_ATTEMPT_COUNT && (
        <Image
          key={failureCount}
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(url)}
          onError={handleError}
        />
      )}
    </>
  );
}
