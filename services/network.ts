export interface NetworkService {
  /** Reports the current connection state and each change until the returned function is called. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}
