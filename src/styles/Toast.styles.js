import { StyleSheet } from "react-native";
import { colors, radius, space, TOUCH } from "./theme";

// Above a form's Save and the floating button.
const BOTTOM = 84;
const TALLEST = 120;

/** The toast's place: above a spot `height` over the bottom edge, if it would cover that. */
export function liftOver(height) {
  const covers = height > BOTTOM - TOUCH && height < BOTTOM + TALLEST + TOUCH;
  return { bottom: covers ? height + TOUCH : BOTTOM };
}

export default StyleSheet.create({
  // Clear of a tall dialog's buttons.
  top: { top: space.sm },
  dock: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: 520,
    flexShrink: 1,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.dark,
    boxShadow: "0 6px 20px rgba(15, 23, 42, 0.35)",
  },
  passing: { paddingRight: space.lg, pointerEvents: "none" },
  text: { paddingVertical: space.sm, color: colors.white, fontWeight: "600" },
});
