export interface CoreTables {
  datasetRevisions: { dataset: string; revision: number; updatedAt: Date };
  media: { fileName: string; width: number; contentType: string; content: Buffer };
}
