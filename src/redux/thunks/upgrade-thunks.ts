import type { Watcher } from '../types';

export const watchUpgrade = (): Watcher => () => () => undefined;
