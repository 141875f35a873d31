import type { Response } from 'express';
import type { Gate } from '../createGate';
import type { Behavior, RecordedRequest } from './behavior';

/** One request to the fake, with the behaviour that applies to it. */
export interface Exchange {
  request: RecordedRequest;
  response: Response;
  behavior: Behavior;
  /** Set when `behavior.hold` is. */
  released: Gate | null;
  /** Whether the fake takes as long as a real model. Never set for a scripted request. */
  isPaced: boolean;
}

/** Closes the connection in the middle of the response, after flushing what was written. */
export function dropConnection(response: Response): void {
  response.socket?.destroySoon();
}
