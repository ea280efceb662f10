export const MAP_PALETTES = {
  light: { land: '#EDE8DC', street: '#FFFFFF', park: '#D2E0C0', water: '#BFD6E2', border: '#C4BCA9', label: '#5C584F' },
  dark: { land: '#1C1D21', street: '#2F3036', park: '#1F2E24', water: '#15242F', border: '#44454D', label: '#AFABA1' },
} as const;
