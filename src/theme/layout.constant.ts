export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_GUTTER = SPACING.lg;

export const RADIUS = { image: 2, control: 4, sheet: 12 } as const;

export const BORDER_WIDTH = 1.5;

export const MIN_TOUCH_TARGET = 44;

/** Gutters on a phone; a centered column of readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: 680,
  alignSelf: "center",
  paddingHorizontal: SCREEN_GUTTER,
} as const;
