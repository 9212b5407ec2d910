export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADII = { tile: 12, row: 16, group: 20, sheet: 26, card: 28, capsule: 999 } as const;

export const TOUCH_TARGET = 44;
export const CAPSULE_BAR_HEIGHT = 64;

/** Below this width, at the normal text size, a card's header shows an icon in place of a chip. */
export const NARROW_CARD = 360;
export const ROOMY_CARD = 500;
export const WIDEST_CARD = 620;
export const WIDEST_PAGE = 800;

export const SHADOWS = {
  floating: '0 6px 20px rgba(0, 0, 0, 0.1)',
  knob: '0 1px 4px rgba(0, 0, 0, 0.35)',
  drum: '0 12px 32px rgba(0, 0, 0, 0.22)',
} as const;

/** A z-index. */
export const ABOVE_SHEETS = 1_000_000;

export const DISABLED_OPACITY = 0.35;

export const QUICK_SPRING = { damping: 28, stiffness: 420, mass: 0.8 } as const;
