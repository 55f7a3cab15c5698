/** Where the session's token is kept. Any method may throw, as on a phone not yet unlocked. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** The tokens of sign-outs that have not reached the server yet. */
  readUnrevoked(): Promise<string[]>;
  writeUnrevoked(tokens: string[]): Promise<void>;
}
