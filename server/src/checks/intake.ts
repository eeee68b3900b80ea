import type { FastifyReply, FastifyRequest } from 'fastify';
import { Problem } from '#contract';
import { untilAborted } from '../abort.ts';
import { givesAccess, subscriptionsOf } from '../billing/entitlement.ts';
import { callerOf } from '../http/authentication.ts';
import { OpenRequests } from '../load/open-requests.ts';
import { Overloaded, type Sender } from '../load/sender.ts';
import { rareWarning } from '../log.ts';
import type { Services } from '../services.ts';
import { watchRequest } from './deadline.ts';
import { type CheckInput, type Pictures, readPictures, uploadSize } from './input.ts';
import { countFailure, type Order } from './order.ts';

/** A slot is a fetched page or an image of the largest size. */
const SLOTS_PER_WORKER = 32;
const MIN_SLOTS = 64;
/** Leaves time for a verdict before the request's own deadline. */
const MAX_UPLOAD_MS = 20_000;
const LOAD_WARNING_INTERVAL_MS = 10_000;

type Work<Input extends CheckInput, Result> = (order: Order<Input>) => Promise<Result>;

export const idempotencyKeyOf = ({ headers }: FastifyRequest): string | null =>
  headers['idempotency-key']?.toString() ?? null;

/** Turns requests into orders, within the room that the server has for them. */
export class Intake {
  readonly #services: Services;
  readonly #open: OpenRequests;
  readonly #warnOfLoad: () => void;

  constructor(services: Services) {
    this.#services = services;
    this.#open = new OpenRequests(Math.max(MIN_SLOTS, SLOTS_PER_WORKER * services.settings.WORKERS));
    this.#warnOfLoad = rareWarning(
      services.log,
      'checks are being refused for load',
      LOAD_WARNING_INTERVAL_MS,
    );
  }

  link<Result>(reply: FastifyReply, input: CheckInput, work: Work<CheckInput, Result>): Promise<Result> {
    return this.#take(reply, 1, async () => input, work);
  }

  pictures<Result>(reply: FastifyReply, work: Work<Pictures, Result>): Promise<Result> {
    const size = uploadSize(reply.request);
    return this.#take(reply, size, (stop) => this.#upload(reply, size, stop), work);
  }

  async #take<Input extends CheckInput, Result>(
    reply: FastifyReply,
    slots: number,
    read: (stop: AbortController) => Promise<Input>,
    work: Work<Input, Result>,
  ): Promise<Result> {
    const { db, settings, now } = this.#services;
    const { user } = callerOf(reply.request);
    const stop = watchRequest(reply);
    const isSubscriber = (await subscriptionsOf(db, settings, user.id)).some((one) =>
      givesAccess(one, now()),
    );
    const sender: Sender = { userId: user.id, tier: isSubscriber ? 'subscriber' : 'free' };
    const order = { user, sender, idempotencyKey: idempotencyKeyOf(reply.request), signal: stop.signal };
    try {
      return await this.#open.hold(sender, { slots, stop }, async () =>
        work({ ...order, input: await read(stop) }),
      );
    } catch (error) {
      if (error instanceof Overloaded) this.#warnOfLoad();
      throw error;
    }
  }

  async #upload({ request }: FastifyReply, size: number, stop: AbortController): Promise<Pictures> {
    const deadline = setTimeout(
      () => stop.abort(new Problem('timeout', 'The upload took too long, and was not counted. Try again.')),
      MAX_UPLOAD_MS,
    );
    try {
      return await untilAborted(readPictures(request), stop.signal);
    } catch (error) {
      const failure = { userId: callerOf(request).user.id, pictureCount: size, error };
      await countFailure(this.#services.db, this.#services, failure);
      throw error;
    } finally {
      clearTimeout(deadline);
    }
  }
}
