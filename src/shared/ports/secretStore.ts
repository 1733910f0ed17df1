/** Holds one secret in the system's secure storage. */
export interface SecretStore {
  /** Resolves null when no secret is stored. A rejection does not mean that it is absent. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
