export interface CoreTables {
  datasetRevisions: { dataset: string; revision: number; updatedAt: Date };
  media: {
    fileName: string;
    width: number;
    contentType: string;
    content: Buffer;
    /** Set while the file is an upload that no saved record uses. */
    expiresAt: Date | null;
  };
}
