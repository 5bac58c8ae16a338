/** The three small values kept outside SQLite. */
interface FlagValues {
  onboardingDone: boolean;
  lastOpenAt: number;
  /** A copy: SQLite holds the upgrade. */
  cachedIsPro: boolean;
}

export interface FlagStorage {
  getString(name: string): string | undefined;
  set(name: string, value: string): void;
  clearAll(): void;
}

export interface Flags {
  get<Name extends keyof FlagValues>(
    name: Name,
  ): Promise<FlagValues[Name] | null>;
  set<Name extends keyof FlagValues>(
    name: Name,
    value: FlagValues[Name],
  ): Promise<void>;
  clear(): Promise<void>;
}

export function createFlags(open: () => Promise<FlagStorage>): Flags {
  let storage: FlagStorage | undefined;
  const opened = async (): Promise<FlagStorage> => (storage ??= await open());
  return {
    get: async name => JSON.parse((await opened()).getString(name) ?? 'null'),
    set: async (name, value) =>
      (await opened()).set(name, JSON.stringify(value)),
    clear: async () => (await opened()).clearAll(),
  };
}
