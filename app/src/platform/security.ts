export interface Biometrics {
  /** Returns the user-facing name of the enrolled method, such as "Face ID", or null without one. */
  getMethodName(): Promise<string | null>;
  /** Shows the system prompt. Returns false when it fails or the user cancels it. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export interface AppSwitcher {
  /** On Android, hiding also blocks screenshots and requires a mounted screen. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
