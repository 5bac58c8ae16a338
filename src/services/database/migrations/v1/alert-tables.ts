export const ALERT_TABLES: readonly string[] = [
  `CREATE TABLE scheduled_alerts (
    id TEXT PRIMARY KEY NOT NULL,
    source_type TEXT NOT NULL,
    source_id TEXT NOT NULL,
    level TEXT NOT NULL,
    day TEXT NOT NULL,
    fire_at TEXT NOT NULL,
    state TEXT NOT NULL
  )`,
];
