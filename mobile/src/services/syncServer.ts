import type { ApiClient } from '../api/client';

export interface ChangeEventHandlers {
  /** The connection is established: changes before this moment were not reported. */
  onOpen(): void;
  onChange(): void;
  /** The connection failed or was lost. It does not reconnect by itself. */
  onClose(): void;
}

export interface SyncServer {
  client: ApiClient;
  /** Connects to `GET /sync/events`, and returns a function that disconnects without `onClose`. */
  openChangeEvents(token: string, handlers: ChangeEventHandlers): () => void;
}

/** Holds the session token in the Keychain or the Keystore. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
