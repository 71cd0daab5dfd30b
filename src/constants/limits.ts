export const MAX_ADDRESS_COUNT = 200;
export const MAX_LABEL_LENGTH = 32;
export const MAX_URL_LENGTH = 2000;

export const MIN_SHOCK_PERCENT = -90;
export const MAX_SHOCK_PERCENT = 50;
export const SHOCK_STEP_PERCENT = 5;

/** 999%, as a ratio. */
export const UTILIZATION_CAP = '9.99';

export const MINUTE_MS = 60_000;
export const STALE_AFTER_MS = 15 * MINUTE_MS;
