/** A canvas cannot read the theme's CSS variables, so the overview map has its colours here. */
export const overviewPalettes = {
  light: {
    water: '#b9d6ee',
    land: '#f1efe8',
    builtUp: '#8a6d3b17',
    border: '#a9a397',
    ring: '#ffffff',
    grid: '#12202f0f',
    town: '#2c3a49',
    district: '#5f6872',
  },
  dark: {
    water: '#0b1727',
    land: '#27323f',
    builtUp: '#9db7d914',
    border: '#5a6878',
    ring: '#4a596b',
    grid: '#ffffff0d',
    town: '#dbe3ec',
    district: '#9ba8b7',
  },
} as const;
