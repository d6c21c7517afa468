import { Image } from "expo-image";
import { useState } from "react";

/** Shows a stored photo, or `fallback` when its file is missing. */
export default function PageImage({ uri, fallback, onError, ...imageProps }) {
  const [failedUri, setFailedUri] = useState(null);

  function showFallback() {
    setFailedUri(uri);
    onError?.();
  }

  if (failedUri === uri) return fallback;
  // No cache: a cached copy would outlive the photo's deletion.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="none"
      onError={showFallback}
      {...imageProps}
    />
  );
}
