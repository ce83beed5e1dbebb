import { create } from "zustand";
import type { FakeAssistantBehavior } from "../../fakeAssistant/fakeProvider";

/** How the fake assistant server answers a request that has the right key. */
export const useAssistantSimulation = create<{ behavior: FakeAssistantBehavior }>(() => ({
  behavior: "reply",
}));
