import { type Flight, getFlightAssignment } from "@leylek/shared";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { useLocalization } from "../../i18n/useLocalization";
import Banner from "../ui/Banner";

export default function AssignmentChangeBanner({
  flight,
}: {
  flight: Flight;
}): ReactElement | null {
  const { t } = useLocalization();
  const { kind, value, previousValue } = getFlightAssignment(flight);
  if (previousValue === null || flight.status === "departed") return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t(kind === "gate" ? "flight.newGate" : "flight.newCarousel", { value })}
      message={t("flight.previousValue", { value: previousValue })}
    />
  );
}
