const BUTTON =
  'flex:1;min-height:44px;border-radius:22px;border:1px solid #888;font:inherit;cursor:pointer';

const MARKUP = `
  <form method="dialog">
    <h2 id="preview-prompt-title" style="margin:0;font-size:18px">Preview only</h2>
    <p>This browser has no face or fingerprint check, so this prompt stands in
      for the phone's. It protects nothing.</p>
    <div style="display:flex;gap:12px">
      <button value="fail" style="${BUTTON}">Fail the check</button>
      <button value="pass" style="${BUTTON}">Pass the check</button>
    </div>
  </form>`;

/** Drawn outside the app, as the phone's own prompt is. */
export function askInPreviewPrompt(): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-labelledby', 'preview-prompt-title');
  dialog.style.cssText =
    'box-sizing:border-box;width:340px;padding:20px;border:1px solid #888;border-radius:18px;font:14px/1.5 system-ui,sans-serif';
  dialog.innerHTML = MARKUP;
  document.body.append(dialog);
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'pass');
    });
    dialog.showModal();
  });
}
