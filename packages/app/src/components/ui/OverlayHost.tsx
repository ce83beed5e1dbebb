import { createContext, useContext, useEffect, useState } from "react";
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { LAYOUT } from "./layout";

const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Renders a screen, and its sheets and dialogs above it. Android ignores `aria-modal`, so while one
 * of them is modal this hides the screen from TalkBack.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? "no-hide-descendants" : "auto"}
          style={LAYOUT.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

/** Declares a modal overlay to the screen's `OverlayHost` for as long as `isModal` is true. */
export function useModalOverlay(isModal: boolean): void {
  const setModalCount = useContext(ModalCountContext);
  useEffect(() => {
    if (!isModal) return undefined;
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isModal, setModalCount]);
}
