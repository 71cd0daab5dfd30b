export const RADIUS = { chip: 12, control: 14, card: 18, hero: 20, pill: 999 };

export const SPACING = { tight: 4, inner: 8, tile: 10, row: 12, block: 14, gutter: 16, end: 32 };

export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 1000;
export const MAX_FORM_WIDTH = 680;

export const OPACITY = { pressed: 0.7, disabled: 0.4, dimmed: 0.3 };
