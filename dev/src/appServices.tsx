import { useServices } from "@pendage/app/src/providers/ServicesContext";
import type { Services } from "@pendage/app/src/services/Services";
import { useEffect } from "react";
import { createStore } from "zustand";
import { movePhoneAfterEachSave } from "./panel/compassSimulation";
import { orientationSensor } from "./simulatedPhone";

/** The running app's services, for the panel, which is outside the app's providers. */
export const appServices = createStore<{ services: Services | null }>(() => ({ services: null }));

export function ServicesPublisher(): null {
  const services = useServices();
  useEffect(() => appServices.setState({ services }), [services]);
  useEffect(() => movePhoneAfterEachSave(services.notebook, orientationSensor), [services]);
  return null;
}
