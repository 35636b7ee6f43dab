export const DEFAULT_THEME_ID = 'graphite';
export const FALLBACK_LAYOUT_ID = 'everyday';
