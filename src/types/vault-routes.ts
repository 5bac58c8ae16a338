/** Only ids: navigation state outlives a lock. */
export type VaultRoutes = {
  DocumentEditor: { documentId?: string } | undefined;
  AttachmentViewer: { attachmentId: string };
};
