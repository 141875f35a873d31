/** State or background work that exists only while an account is signed in. */
export interface AccountResource {
  /** Loads the cached state and starts background work. It must not await a request. */
  start(): Promise<void>;
  /** Stops background work and resets the state in memory. It must not write to storage. */
  stop(): void | Promise<void>;
}
