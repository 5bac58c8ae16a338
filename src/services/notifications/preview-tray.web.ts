import type { AlertText } from '../../core/alerts';

const TRAY_ID = 'preview-alerts';

// Above the app and not over it, so that it hides no control.
const CSS = `
  body:has(#${TRAY_ID}) { display: flex; flex-direction: column }
  #${TRAY_ID}, #${TRAY_ID} ~ #root { width: 100%; min-height: 0 }
  #${TRAY_ID} { flex: none; max-width: 480px; max-height: 30%; margin: 0 auto; overflow: auto }
  #${TRAY_ID} div { display: flex; margin: 8px; border-radius: 14px; background: Canvas }
  #${TRAY_ID} button { min-width: 44px; padding: 10px 14px; border: 0; background: none;
    color: CanvasText; font: 13px NotoSans-Regular; text-align: left; cursor: pointer }
  #${TRAY_ID} button:first-child { flex: 1 }
  #${TRAY_ID} b { display: block; font: 14px NotoSans-Medium }`;

function element(tag: string, ...children: (Node | string)[]): HTMLElement {
  const created = document.createElement(tag);
  created.append(...children);
  return created;
}

function openTray(): HTMLElement {
  const tray = element('aside', element('style', CSS));
  tray.id = TRAY_ID;
  tray.ariaLabel = 'Notifications';
  tray.ariaLive = 'polite';
  document.body.prepend(tray);
  return tray;
}

export function clearTray(): void {
  document.getElementById(TRAY_ID)?.remove();
}

/** Drawn outside the app, as a phone's notification is. */
export function showInTray(
  { title, body }: AlertText,
  onTap: () => void,
): void {
  const tray = document.getElementById(TRAY_ID) ?? openTray();
  const open = element('button', element('b', title), body);
  open.ariaLabel = `Notification: ${title}. ${body}`;
  const dismiss = element('button', '×');
  dismiss.ariaLabel = 'Dismiss notification';
  const banner = element('div', open, dismiss);
  open.addEventListener('click', onTap);
  banner.addEventListener('click', () => {
    banner.remove();
    if (!tray.querySelector('div')) {
      clearTray();
    }
  });
  tray.prepend(banner);
}
