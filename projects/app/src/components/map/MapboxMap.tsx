import {
  Camera,
  type CameraStop,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from "@rnmapbox/maps";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import type { TileMapProps } from "../../dependencies";
import type { MapMarker } from "../../lib/mapMarkers";
import { reportError } from "../../lib/reportError";
import { useTheme } from "../../theme/useTheme";
import MapPin from "./MapPin";

/** About 100 m. It also gives a single point an area to fit. */
const MARGIN_DEGREES = 0.001;
/** In points. It keeps the pins clear of the edges and of Mapbox's logo and attribution. */
const PADDING = { paddingTop: 24, paddingRight: 24, paddingBottom: 48, paddingLeft: 24 };
const STYLE_URLS = { light: StyleURL.Street, dark: StyleURL.Dark };

interface MapboxMapProps extends TileMapProps {
  accessToken: string;
}

/** On Android, setTelemetryEnabled creates a map view, which throws until the token is set. */
async function startMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

function fitCamera(markers: MapMarker[]): CameraStop {
  const longitudes = markers.map(({ point }) => point.lng);
  const latitudes = markers.map(({ point }) => point.lat);
  return {
    bounds: {
      ne: [Math.max(...longitudes) + MARGIN_DEGREES, Math.max(...latitudes) + MARGIN_DEGREES],
      sw: [Math.min(...longitudes) - MARGIN_DEGREES, Math.min(...latitudes) - MARGIN_DEGREES],
    },
    padding: PADDING,
    animationMode: "none",
    animationDuration: 0,
  };
}

/** A view-only map. Importing Mapbox throws without its native code: only the phone entry may. */
export default function MapboxMap({
  accessToken,
  markers,
  onLoad,
  onError,
}: MapboxMapProps): ReactElement | null {
  const theme = useTheme();
  const [isStarted, setIsStarted] = useState(false);
  const camera = useMemo(() => fitCamera(markers), [markers]);
  const handleStartError = useEffectEvent((error: unknown) => {
    reportError(error);
    onError();
  });

  useEffect(() => {
    startMapbox(accessToken).then(
      () => setIsStarted(true),
      (error: unknown) => handleStartError(error),
    );
  }, [accessToken]);

  if (!isStarted) return null;
  return (
    <MapView
      styleURL={STYLE_URLS[theme.name]}
      attributionEnabled
      logoEnabled
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android cannot clip a surface view to the card's corners.
      surfaceView={false}
      style={StyleSheet.absoluteFill}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
    >
      <Camera defaultSettings={camera} {...camera} />
      {markers.map(({ numbers, point }) => (
        <MarkerView key={numbers.join()} coordinate={[point.lng, point.lat]} allowOverlap>
          <MapPin numbers={numbers} />
        </MarkerView>
      ))}
    </MapView>
  );
}
