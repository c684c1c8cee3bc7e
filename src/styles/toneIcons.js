/** Colour never carries a meaning alone. */
export const TONE_ICONS = {
  success: "check-circle",
  warning: "alert",
  danger: "alert-circle",
  neutral: "information",
  info: "information",
  accent: "information",
};

export const DOUBT_ICON = "help-circle";
export const BLOCK_ICON = "cancel";
export const UNIT_ICONS = { room: "door-open", bed: "bed" };
