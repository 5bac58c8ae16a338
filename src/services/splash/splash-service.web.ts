/** In the browser the splash is the page's own `#splash` element. */
export async function hideSplash(): Promise<void> {
  document.getElementById('splash')?.remove();
}
