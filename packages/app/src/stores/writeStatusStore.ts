import { create } from "zustand";

export const useWriteStatusStore = create(() => ({ hasLastWriteFailed: false }));
