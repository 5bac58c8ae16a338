export const ALERT_TABLES: readonly string[] = [];
