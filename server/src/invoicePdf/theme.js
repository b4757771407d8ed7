// Lengths are in points, on an A4 page.

export const COLORS = {
  navy: '#1A1A2E',
  charcoal: '#2E2E2E',
  gold: '#D4B06A',
  darkGold: '#7A6020',
  cream: '#FAF3E1',
  wheat: '#F5E7C6',
  white: '#FFFFFF',
  grey: '#A8A39B',
  secondaryText: '#5F5D5B',
  green: '#1A7F5A',
  lightGreen: '#4CC38A',
  warningText: '#92400E',
  warningSurface: '#FEF3C7',
};

export const PAGE_WIDTH = 595.28;
export const CONTENT_LEFT = 56;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * CONTENT_LEFT;
/** Where the content of the second and later pages begins. */
export const CONTENT_TOP = 76;
/** Below it stands the footer. */
export const CONTENT_BOTTOM = 764;
export const CELL_PADDING = 10;
