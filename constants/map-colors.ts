export const MAP_COLORS = {
  light: { land: '#F6F1E9', water: '#C4E3EA', border: '#ADA298', me: '#1F65B8' },
  dark: { land: '#2C2929', water: '#132A30', border: '#7F7B7A', me: '#86BEFF' },
};
