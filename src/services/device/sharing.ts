export type SharedFile = { uri: string; mimeType: 'image/png' | 'image/jpeg'; title: string };

/** Each `share` method opens the system share sheet and resolves when it closes. */
export type SharingService = {
  shareText(text: string): Promise<void>;
  /** `uri` is a local file, or an http(s) address that is downloaded first. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the downloads of `shareFile`, which stay so that the receiving app can read them. */
  deleteDownloads(): Promise<void>;
};
