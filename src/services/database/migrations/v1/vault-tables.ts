// docs/privacy.md says what each `sealed` column holds.
export const VAULT_TABLES: readonly string[] = [
  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    is_passport INTEGER NOT NULL,
    expiry_date TEXT,
    sealed TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    position INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    page_count INTEGER,
    sealed TEXT NOT NULL
  )`,
  'CREATE INDEX attachments_by_document ON attachments (document_id, position)',
  `CREATE TABLE vault_key_check (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    sealed TEXT NOT NULL
  )`,
];
