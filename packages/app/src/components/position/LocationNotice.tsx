import type { ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import { requestLocationAccess } from "../../services/requestLocationAccess";
import type { LocationState } from "../../services/watchLocation";
import { Notice } from "../ui";

/** Says why the phone gives no position. Renders nothing while location works. */
export function LocationNotice({
  status,
}: {
  status: LocationState["status"];
}): ReactElement | null {
  const services = useServices();
  if (status === "searching" || status === "located") return null;

  if (status === "disabled") {
    return (
      <Notice
        tone="warning"
        message="Location is off on this phone. Switch it on, and the search starts again by itself."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message="Pendage is not allowed to use your location."
      action={{ label: "Allow", onPress: () => void requestLocationAccess(services) }}
    />
  );
}
