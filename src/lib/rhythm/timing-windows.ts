// Every tolerance by which the app judges a player's timing.

/** A hit is on time within this of its step, or within the share of a step if that is less. */
export const ON_TIME_MS = 35;
export const ON_TIME_SHARE_OF_STEP = 1 / 6;

/** How late a device may sound and still be calibrated. Bluetooth takes up to about 270 ms. */
export const LEAST_DELAY_MS = -100;
export const MOST_DELAY_MS = 400;

/** A calibration counts if this share of its taps are this close to their median. */
export const AGREEING_SHARE = 0.75;
export const AGREEING_MS = 50;
