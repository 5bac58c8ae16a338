let frame: HTMLIFrameElement | undefined;

/** A browser prints the page, and its print dialog can save it as a PDF. */
export function sharePdf(html: string, title: string): Promise<boolean> {
  // The last frame stays until now, since print() need not wait for the dialog.
  frame?.remove();
  const printed = document.createElement('iframe');
  frame = printed;
  printed.title = title;
  printed.hidden = true;
  printed.sandbox.add('allow-modals', 'allow-same-origin');
  printed.srcdoc = html;
  return new Promise(resolve => {
    printed.onload = () => {
      printed.contentWindow?.print();
      resolve(true);
    };
    document.body.append(printed);
  });
}
