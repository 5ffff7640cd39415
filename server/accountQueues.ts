import { MAX_BODY_BYTES } from '../src/domain/sync/protocol';
import { Refused } from './refusals';

const MAX_REQUESTS = 32;
const MAX_BYTES = 3 * MAX_BODY_BYTES;

interface Queue {
  requests: number;
  bytes: number;
  last: Promise<unknown>;
}

/** One request's place among those of its account. */
export interface Ticket {
  /** Runs `work` after the account's earlier requests. Its reply counts as held until `release`. */
  run(work: () => Promise<Buffer>): Promise<Buffer>;
  release(): void;
}

const busy = () => new Refused(429, 'This account has too many requests in progress');

/** Lets each account have one request parsed at a time, and bounds the bodies and replies that wait. */
export class AccountQueues {
  private readonly queues = new Map<string, Queue>();

  admit(userId: string, bodyBytes: number): Ticket {
    const queue = this.queues.get(userId) ?? { requests: 0, bytes: 0, last: Promise.resolve() };
    if (queue.requests >= MAX_REQUESTS || queue.bytes + bodyBytes > MAX_BYTES) throw busy();
    this.queues.set(userId, queue);
    let held = 0;
    const hold = (bytes: number) => {
      queue.bytes += bytes - held;
      held = bytes;
    };
    queue.requests += 1;
    hold(bodyBytes);
    let turn: Promise<unknown> = Promise.resolve();
    return {
      run(work) {
        const reply = queue.last.then(async () => {
          if (queue.bytes > MAX_BYTES) throw busy();
          const bytes = await work();
          hold(bytes.length);
          return bytes;
        });
        queue.last = turn = reply.catch(() => undefined);
        return reply;
      },
      // A client that hangs up does not free its place while its work still waits.
      release: () =>
        void turn.then(() => {
          hold(0);
          if (--queue.requests === 0) this.queues.delete(userId);
        }),
    };
  }
}
