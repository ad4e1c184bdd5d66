export interface Colors {
  background: string;
  surface: string;
  fill: string;
  border: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  accentText: string;
  accentTint: string;
  ringStart: string;
  ringEnd: string;
  danger: string;
}

export const lightColors: Colors = {
  background: "#FAFAFA",
  surface: "#FFFFFF",
  fill: "#F4F4F5",
  border: "#E4E4E7",
  text: "#18181B",
  textSecondary: "#63636B",
  accent: "#F5B82E",
  onAccent: "#18181B",
  accentText: "#8A5A06",
  accentTint: "#FEF6E0",
  ringStart: "#C2830C",
  ringEnd: "#C2830C",
  danger: "#C62841",
};

export const darkColors: Colors = {
  ...lightColors,
  background: "#09090B",
  surface: "#18181B",
  fill: "#27272A",
  border: "#2C2C31",
  text: "#FAFAFA",
  textSecondary: "#A1A1AA",
  accentText: "#F8CB5E",
  accentTint: "#2C230D",
  ringStart: "#F5B82E",
  ringEnd: "#F5B82E",
  danger: "#FB7185",
};

/** For content drawn over a landscape, in both colour schemes. */
export const landscapeColors: Colors = {
  ...darkColors,
  surface: "rgba(255, 255, 255, 0.14)",
  fill: "rgba(255, 255, 255, 0.14)",
  border: "rgba(255, 255, 255, 0.16)",
  text: "#FFFFFF",
  textSecondary: "rgba(255, 255, 255, 0.78)",
  accentText: "#FFDD7A",
  ringStart: "#FFDD7A",
};
