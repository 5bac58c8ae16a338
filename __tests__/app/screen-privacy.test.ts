import { mockScreenPrivacy } from '../support/turbo-modules';
import { hideFromCapture } from '../../src/services/privacy/privacy-service';

test('the app stays hidden until the last screen lets go', () => {
  const leaveList = hideFromCapture();
  const leaveViewer = hideFromCapture();

  leaveList();
  leaveList();
  expect(mockScreenPrivacy.hidden).toBe(true);

  leaveViewer();
  expect(mockScreenPrivacy.hidden).toBe(false);
});
