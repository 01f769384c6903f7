import type { ComponentType } from "react";

import MapboxMap from "../components/map/MapboxMap";
import type { TileMapProps } from "../dependencies";

/** Returns null in a build without `accessToken`, which then never starts Mapbox. */
export function createTileMap(accessToken: string | undefined): ComponentType<TileMapProps> | null {
  if (!accessToken) return null;
  return function TileMap(props: TileMapProps) {
    return <MapboxMap accessToken={accessToken} {...props} />;
  };
}
