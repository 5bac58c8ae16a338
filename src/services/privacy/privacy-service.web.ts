import { countHolds, type Hold } from './holds';

let held = false;

function blankWhileAway(): void {
  document.body.style.opacity = held && document.hidden ? '0' : '';
}

document.addEventListener('visibilitychange', blankWhileAway);

/** A page cannot block screenshots; it can blank itself in a background tab. */
export const hideFromCapture: Hold = countHolds(hidden => {
  held = hidden;
  blankWhileAway();
});
