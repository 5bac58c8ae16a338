import { AppState, type AppStateStatus } from 'react-native';

function onState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Each returns the function that stops listening. */
export const lifecycle = {
  onForeground: (listener: () => void): (() => void) =>
    onState('active', listener),
  /** iOS's "inactive", as under a Face ID prompt, is not the background. */
  onBackground: (listener: () => void): (() => void) =>
    onState('background', listener),
};
