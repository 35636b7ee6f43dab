export const RADIUS = {
  segment: 8,
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
  toolbar: 26,
} as const;

export const SPACING = {
  tight: 4,
  small: 8,
  gap: 10,
  card: 14,
  gutter: 20,
  section: 24,
} as const;

export const SPRING = {
  press: { mass: 1, stiffness: 447, damping: 16 },
  toggle: { mass: 1, stiffness: 520, damping: 19 },
  sheet: { mass: 1, stiffness: 809, damping: 67 },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ICON_STROKE_WIDTH = 1.75;
export const DISABLED_OPACITY = 0.4;

/** A window whose shorter side has at least this length is a tablet. */
export const TABLET_MIN_SIDE = 600;
/** The width at which a single column of rows or text stops growing. */
export const MAX_COLUMN_WIDTH = 600;
