import { EventEmitter, once } from 'node:events';
import { createGate, type Gate } from '../createGate';
import type { Behavior, RecordedRequest, RequestSelector } from './behavior';

const MAX_RECORDED_REQUESTS = 5_000;

export interface Script extends RequestSelector {
  behavior: Behavior;
  remainingCount: number;
  released: Gate;
}

/** Holds the scripts that tests have added and the requests that the fake has received. */
export class ScriptRegistry {
  private readonly scripts: Script[] = [];
  private readonly requests: RecordedRequest[] = [];
  private readonly events = new EventEmitter().setMaxListeners(0);

  addScript({ kind, match, behavior }: RequestSelector & { behavior: Behavior }): void {
    const remainingCount = behavior.times ?? 1;
    this.scripts.push({ kind, match, behavior, remainingCount, released: createGate() });
  }

  releaseScripts(match: string): void {
    for (const script of this.scripts) if (script.match === match) script.released.open();
  }

  /** Records `request` and consumes one use of the oldest script that matches it. */
  recordRequest(request: RecordedRequest): Script | undefined {
    if (this.requests.push(request) > MAX_RECORDED_REQUESTS) this.requests.shift();
    this.events.emit('request');
    const script = this.scripts.find(
      (candidate) =>
        candidate.remainingCount > 0 &&
        isSelected(request, candidate) &&
        (candidate.behavior.schemaName ?? request.schemaName) === request.schemaName,
    );
    if (script) script.remainingCount -= 1;
    return script;
  }

  getRequests(selector: RequestSelector): RecordedRequest[] {
    return this.requests.filter((request) => isSelected(request, selector));
  }

  async waitForRequest(selector: RequestSelector): Promise<RecordedRequest> {
    for (;;) {
      const [request] = this.getRequests(selector);
      if (request) return request;
      await once(this.events, 'request');
    }
  }
}

function isSelected(request: RecordedRequest, { kind, match }: RequestSelector): boolean {
  return request.kind === kind && request.text.includes(match);
}
