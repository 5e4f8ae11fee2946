import { Refusal } from '@wlc/domain';

export class RateRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(limit: string, waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    const minutes = Math.ceil(seconds / 60);
    const wait = minutes > 120 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
    super('rate_limited', `The limit is ${limit}. Try again in ${wait}.`);
    this.retryAfterSeconds = seconds;
  }
}
