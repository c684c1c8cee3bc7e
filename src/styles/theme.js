// Importing it as MD3LightTheme would bundle every component of Paper.
import { DefaultTheme } from "react-native-paper";

export const colors = {
  navy: "#0f172a",
  forest: "#14532d",
  accent: "#f97316",
  // The accent wherever it is text or carries white text.
  accentText: "#c2410c",
  accentSoft: "#fff7ed",
  page: "#f8fafc",
  card: "#ffffff",
  border: "#e5e7eb",
  tray: "#e2e8f0",
  line: "#cbd5e1",
  text: "#0f172a",
  muted: "#475569",
  placeholder: "#64748b",
  faint: "#94a3b8",
  white: "#ffffff",
  dark: "#1e293b",
  onDark: "#cbd5e1",
  dangerOnDark: "#fca5a5",
  warningOnDark: "#fcd34d",
  glass: "rgba(255, 255, 255, 0.14)",
  backdrop: "rgba(15, 23, 42, 0.6)",
};

/** `solid` reads on white and on its own `soft`, and carries white text. */
export const tones = {
  success: { solid: "#15803d", soft: "#f0fdf4" },
  warning: { solid: "#b45309", soft: "#fffbeb" },
  danger: { solid: "#b91c1c", soft: "#fef2f2" },
  neutral: { solid: "#475569", soft: "#f1f5f9" },
  info: { solid: "#1d4ed8", soft: "#eff6ff" },
  accent: { solid: colors.accentText, soft: colors.accentSoft },
};

/** The tones as text on `colors.dark`. */
export const tonesOnDark = {
  danger: colors.dangerOnDark,
  neutral: colors.onDark,
  info: "#93c5fd",
};

/** Nights in doubt look the same wherever they show, and unlike any stay. */
export const doubtLook = {
  borderWidth: 1.5,
  borderStyle: "dashed",
  borderColor: tones.warning.solid,
  backgroundColor: tones.warning.soft,
};

export const headerGradient = {
  colors: [colors.navy, colors.forest],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 };

export const type = {
  display: { fontSize: 22, lineHeight: 28, fontWeight: "900" },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "900" },
  heading: { fontSize: 15, lineHeight: 21, fontWeight: "800" },
  body: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
};

export const TOUCH = 44;
export const PAGE_WIDTH = 760;
export const SIDEBAR_WIDTH = 260;
export const WIDE_FROM = 768;

export const paperTheme = {
  ...DefaultTheme,
  fonts: Object.fromEntries(
    Object.entries(DefaultTheme.fonts).map(([variant, font]) => [
      variant,
      { ...font, fontFamily: "System", letterSpacing: 0 },
    ]),
  ),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.navy,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.tray,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.faint,
    error: tones.danger.solid,
  },
};
