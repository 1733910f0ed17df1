/** Links that open the app, such as `kingpost://invite/<token>`. */
export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
}
