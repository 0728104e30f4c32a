import type { Paper } from '@/lib/record/paper';

export interface PrintRequest {
  html: string;
  paper: Paper;
  fileName: string;
}

export interface PdfService {
  isSharingAvailable(): Promise<boolean>;
  /** Resolves to the URI of the file, which replaces the file of the previous call. */
  printToFile(request: PrintRequest): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  shareFile(fileUri: string): Promise<void>;
}
