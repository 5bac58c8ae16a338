export type VaultRoutes = {
  DocumentEditor: { documentId?: string } | undefined;
};
