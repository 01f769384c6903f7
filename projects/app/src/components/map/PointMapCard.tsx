import { type MapPoint, TERMINAL_LAYOUT, toTerminalPoint } from "@leylek/shared";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useLocalization } from "../../i18n/useLocalization";
import { buildMapMarkers } from "../../lib/mapMarkers";
import DiagramLabel from "../terminal/DiagramLabel";
import DiagramMarker from "../terminal/DiagramMarker";
import TerminalDiagram from "../terminal/TerminalDiagram";
import Card from "../ui/Card";
import MapPin from "./MapPin";

const ASPECT_RATIO = 1;
const TERMINAL_LABEL_POSITION = { x: 0, y: -100 };
/** The diagram always spans from the terminal to the metro station. */
const LANDMARKS = [TERMINAL_LABEL_POSITION, TERMINAL_LAYOUT.metroStation];

/** Shows `points` on the terminal diagram unless the tile map has loaded without an error. */
export default function PointMapCard({ points }: { points: MapPoint[] }): ReactElement {
  const { TileMap } = useServices();
  const { t } = useLocalization();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const markers = useMemo(() => buildMapMarkers(points), [points]);

  return (
    <Card isPadded={false}>
      <View style={styles.map}>
        {TileMap && !hasFailed && (
          <TileMap
            markers={markers}
            onLoad={() => setHasLoaded(true)}
            onError={() => setHasFailed(true)}
          />
        )}
        {(!hasLoaded || hasFailed) && (
          <TerminalDiagram
            accessibilityLabel={t("guide.diagram")}
            points={[...LANDMARKS, ...points.map(toTerminalPoint)]}
            aspectRatio={ASPECT_RATIO}
            isZoomed
            hasTransport
          >
            <DiagramLabel position={TERMINAL_LABEL_POSITION}>{t("guide.terminal")}</DiagramLabel>
            {markers.map(({ numbers, point }) => (
              <DiagramMarker key={numbers.join()} position={toTerminalPoint(point)}>
                <MapPin numbers={numbers} />
              </DiagramMarker>
            ))}
          </TerminalDiagram>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: ASPECT_RATIO },
});
