import NativeScreenPrivacy from '../native/NativeScreenPrivacy';
import { countHolds, type Hold } from './holds';

/**
 * Hides the app from the app switcher and from screen recordings until the
 * returned function is called. Android blocks screenshots too; iOS cannot.
 */
export const hideFromCapture: Hold = countHolds(hidden =>
  NativeScreenPrivacy.setHidden(hidden),
);
