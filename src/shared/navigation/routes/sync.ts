export type SyncRoutes = {
  Sync: undefined;
  ConflictCopy: { copyId: string };
  DocumentViewer: { mediaKey: string; title?: string };
};
