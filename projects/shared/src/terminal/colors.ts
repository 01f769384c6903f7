/** The colors of the terminal diagram, in the app and in the server's location images. */
export const TERMINAL_COLORS = {
  light: {
    ground: "#F5F5F5",
    hall: "#E4E4E9",
    building: "#D7D7DE",
    label: "#595959",
    accent: "#D0261B",
    accentTint: "#F2B5AF",
  },
  dark: {
    ground: "#1F1F26",
    hall: "#2C2C36",
    building: "#3A3A47",
    label: "#B4B4BD",
    accent: "#FF655B",
    accentTint: "#7D4144",
  },
};
