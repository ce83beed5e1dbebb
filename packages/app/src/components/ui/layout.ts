import { StyleSheet } from "react-native";
import { SPACE } from "../../theme";

/** The flexbox arrangements that most components need. */
export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
  /** Side-by-side fields or tiles, aligned at the top. */
  columns: { flexDirection: "row", gap: SPACE.sm },
  stack: { gap: SPACE.sm },
  bottomRight: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
  listUnderFloatingButton: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: 120,
  },
  centeredText: { textAlign: "center" },
});
