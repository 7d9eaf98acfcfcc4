export interface ViewerParams {
  fileId: string;
  /** The folder through whose photos and videos the user swipes. */
  folderId?: string;
  /** The photos and videos to swipe through, in a list that is not a folder. */
  galleryIds?: string[];
  /** Opens the comments of a suite file on arrival. */
  showsComments?: boolean;
}
