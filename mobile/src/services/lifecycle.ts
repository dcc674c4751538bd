export interface Lifecycle {
  /** Stays true while a system dialog, such as a permission prompt, covers the app on iOS. */
  isForeground(): boolean;
  /** Calls `listener` whenever `isForeground` changes, in either direction. */
  subscribe(listener: () => void): () => void;
}
