export const VAULT_TABLES: readonly string[] = [];
