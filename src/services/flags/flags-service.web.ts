import type { FlagStorage } from './flags';

const PREFIX = 'flags/';

export async function openFlagStorage(): Promise<FlagStorage> {
  return {
    getString: name => localStorage.getItem(PREFIX + name) ?? undefined,
    set: (name, value) => localStorage.setItem(PREFIX + name, value),
    clearAll: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(PREFIX))
        .forEach(key => localStorage.removeItem(key)),
  };
}
