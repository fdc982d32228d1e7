export interface Photo {
  id: string;
  thumbnailUri: string;
  uri: string;
  /** Not uploaded yet. */
  isPending?: boolean;
}
