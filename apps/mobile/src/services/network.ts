/** `cellular` also stands for a connection of unknown type, since that may be metered too. */
export type NetworkType = "wifi" | "cellular" | "none";

export interface Network {
  getType(): Promise<NetworkType>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (networkType: NetworkType) => void): () => void;
}
