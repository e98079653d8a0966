export const colors = {
  primary: "#047857",
  primaryDark: "#065F46",
  // Too pale for text, or behind it.
  accent: "#10B981",
  background: "#F9FAFB",
  surface: "#FFFFFF",
  border: "#E5E7EB",
  text: "#111827",
  label: "#374151",
  // Has enough contrast on surface and background only, not on a tint.
  secondary: "#6B7280",
  danger: "#B91C1C",
  onPrimary: "#FFFFFF",
  backdrop: "#11182780",
};

export const tints = {
  success: { text: colors.primary, fill: "#ECFDF5" },
  info: { text: "#2563EB", fill: "#EFF6FF" },
  violet: { text: "#7C3AED", fill: "#F5F3FF" },
  warning: { text: "#92400E", fill: "#FFFBEB" },
  danger: { text: colors.danger, fill: "#FEF2F2" },
  neutral: { text: colors.label, fill: "#F3F4F6" },
};

export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** A line height below 1.5 clips Devanagari. */
function defineTextStyle(fontSize, fontFamily, color = colors.text) {
  return { fontSize, fontFamily, color, lineHeight: fontSize * 1.5 };
}

export const textStyles = {
  caption: defineTextStyle(12, fonts.regular, colors.label),
  pill: defineTextStyle(12, fonts.semibold),
  detail: defineTextStyle(14, fonts.regular, colors.secondary),
  label: defineTextStyle(14, fonts.semibold, colors.label),
  body: defineTextStyle(16, fonts.regular),
  strong: defineTextStyle(16, fonts.semibold),
  title: defineTextStyle(20, fonts.bold),
  value: defineTextStyle(22, fonts.bold),
  amount: defineTextStyle(32, fonts.bold),
};

export const spacing = { screen: 20, card: 16, gap: 12, small: 8, tiny: 4 };
export const radii = { row: 12, card: 16, sheet: 20 };
export const sizes = { control: 56, touchTarget: 48 };
