export interface ShareRequest {
  uri: string;
  mimeType: string;
  dialogTitle: string;
}

export interface SharingService {
  /** Resolves when the share sheet closes, whether the user shared or cancelled. It may never settle. */
  shareFile(request: ShareRequest): Promise<void>;
}
