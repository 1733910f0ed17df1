/** Hints from the system about the network. Request results decide whether the app is offline. */
export interface Connectivity {
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
