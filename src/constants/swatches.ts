import type { ColorRole } from '../types/theme';

/** The colors that the theme editor suggests for each role. */
// prettier-ignore
export const SWATCHES: Record<ColorRole, readonly string[]> = {
  bg: [
    '#000000', '#1b1d1f', '#03182b', '#1a0b2e', '#0b1a13', '#2b0f0a', '#0f3f8c',
    '#ffffff', '#c6cad0', '#efe9dd', '#ffe6ee', '#d9d0f7', '#c2e0fb', '#b8ecd4',
  ],
  key: [
    '#191919', '#3a3d41', '#0f3152', '#35165e', '#1a3326', '#572318', '#c4173f',
    '#ffffff', '#dfe1e5', '#f4efe3', '#ecd0c4', '#cfc8f3', '#eafff5', '#f6c623',
  ],
  keyText: [
    '#ffffff', '#c9d2f5', '#ecdcbc', '#b8f7b0', '#9df3ff', '#ffc266', '#ffc9de',
    '#000000', '#2a2620', '#12324d', '#33265e', '#24392c', '#4a1c2b', '#53290f',
  ],
  accent: [
    '#2ed373', '#4cc9f0', '#9d9bff', '#ff5fdc', '#ff5247', '#ff9d2e', '#ffe14d',
    '#2a6e46', '#0a7d6c', '#1467b0', '#6d43d6', '#d6336c', '#c8102e', '#c2410c',
  ],
};
