const light = {
  primary: "#7c3aed",
  fill: "#7c3aed",
  onPrimary: "#ffffff",
  surface: "#f5f3ff",
  accent: "#a855f7",
  background: "#f8fafc",
  text: "#0f172a",
  muted: "#475569",
  border: "#e2e8f0",
  outline: "#64748b",
  error: "#b91c1c",
  highlight: "#ddd6fe",
  chosen: "#7c3aed",
  onChosen: "#ffffff",
  tabBar: "#7c3aed",
  onTabBar: "#ede9fe",
};

const dark: typeof light = {
  primary: "#c084fc",
  fill: "#a855f7",
  onPrimary: "#0f172a",
  surface: "#111827",
  accent: "#1e293b",
  background: "#0f172a",
  text: "#e2e8f0",
  muted: "#94a3b8",
  border: "#1f2937",
  outline: "#64748b",
  error: "#fca5a5",
  highlight: "#5b21b6",
  chosen: "#5b21b6",
  onChosen: "#ffffff",
  tabBar: "#5b21b6",
  onTabBar: "#ede9fe",
};

/** Every colour of the app, for each theme. */
export const PALETTES = { light, dark };
export type Palette = typeof light;
