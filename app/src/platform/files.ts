export interface ByteRange {
  offset: number;
  length: number;
}

/** The app's own directories. Locations are percent-encoded URIs; build them with `joinUri`. */
export interface FileSystem {
  /** Can change with an app update on iOS, so never persist a URI below it. */
  documentDirectory: string;
  /** The system can empty it while the app is not running. */
  cacheDirectory: string;
  /** Returns null when no file exists at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns 0 when the directory is missing. */
  getDirectorySize(uri: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Returns the names of the files and directories in `directoryUri`, or none if it is missing. */
  listNames(directoryUri: string): Promise<string[]>;
  readText(uri: string): Promise<string>;
  /** Creates or replaces the file, not atomically. */
  writeText(uri: string, text: string): Promise<void>;
  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  excludeFromBackup(directoryUri: string): Promise<void>;
  /** First deletes a file at `destinationUri`, even if it then fails. Its directory must exist. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** As `moveFile`, but keeps the source. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Creates the destination file if it is missing. Throws when the source ends before `range`. */
  appendRange(sourceUri: string, range: ByteRange, destinationUri: string): Promise<void>;
  /** Succeeds when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively, and succeeds when the directory is missing. */
  deleteDirectory(uri: string): Promise<void>;
  computeSha256(uri: string): Promise<string>;
}

export interface TransportRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  /** Lets iOS continue the request while the app is suspended, on any network and despite `signal`. */
  continuesWhenSuspended?: boolean;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

/** Streams files over HTTP in native code. Both methods reject when the connection fails. */
export interface FileTransport {
  /** Sends the whole file as the body, and resolves for any HTTP status. */
  uploadFile(
    request: TransportRequest & { method: 'POST' | 'PUT' | 'PATCH' },
  ): Promise<{ status: number; body: string }>;
  /** Also rejects for a status other than 2xx, without the status. It can leave an incomplete file. */
  downloadFile(request: TransportRequest): Promise<void>;
}

export interface PickedFile {
  /** A temporary copy that the app may move. */
  uri: string;
  name: string;
  modifiedAtMs?: number;
}

export interface DocumentPicker {
  /** Returns an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}

export interface ExportedFile {
  uri: string;
  mime: string;
}

export interface FileExporter {
  openInOtherApp(file: ExportedFile): Promise<void>;
  /** Asks for a location. Returns true only when the system confirms that the copy was saved. */
  saveCopy(file: ExportedFile): Promise<boolean>;
}
