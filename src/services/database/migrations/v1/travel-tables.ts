export const TRAVEL_TABLES: readonly string[] = [
  `CREATE TABLE stays (
    id TEXT PRIMARY KEY NOT NULL,
    country_code TEXT NOT NULL,
    arrival TEXT NOT NULL,
    departure TEXT CHECK (departure >= arrival),
    exemption TEXT,
    note TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  `CREATE TABLE rules (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    countries TEXT NOT NULL,
    limit_days INTEGER NOT NULL,
    window_type TEXT NOT NULL,
    rolling_days INTEGER,
    fixed_start TEXT,
    fixed_end TEXT,
    warn_at_days_left INTEGER NOT NULL,
    enabled INTEGER NOT NULL,
    last_alert_level TEXT NOT NULL
  )`,
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  )`,
  `CREATE TABLE uk_answers (
    tax_year INTEGER PRIMARY KEY NOT NULL,
    prior_resident INTEGER NOT NULL
  )`,
];
