import type { TestServer } from '../../backend/src/testing/testServer.ts';
import { DOUBLE_TAP_MS } from '../../frontend/src/store/lastTap.ts';
import { button, expect, field, shown } from '../support/fixtures.ts';
import type { Action, Target, Words } from './action.ts';
import { OFTEN, type Device } from './device.ts';
import { changesBetween, factsOn, type Facts } from './facts.ts';
import { newWorld } from './world.ts';

/** Longer than any toast, Undo, wait for an echo or first back-off. */
export const A_WHILE_MS = 7000;

const fits = (text: string, words: Words | undefined) =>
  words instanceof RegExp ? words.test(text) : words === text;

/** Sorts the sentences, with each one's pattern in its place, so that two lists can be compared. */
function asPatterns(sentences: string[], patterns: Words[]) {
  return sentences.map(text => String(patterns.find(words => fits(text, words)) ?? text)).sort();
}

/** One go at an action, by a new Ana: her taps, and the checks of the screen and the server. */
export class Attempt {
  readonly action: Action;
  readonly device: Device;
  private readonly server: TestServer;
  private before: Facts = new Map();
  private lastWords: Words | undefined;

  constructor(action: Action, device: Device, server: TestServer) {
    this.action = action;
    this.device = device;
    this.server = server;
  }

  /** Opens the action's screen and fills it in. */
  async start() {
    const { action, device } = this;
    const world = await newWorld(this.server);
    const path = await action.arrange(world);
    await (path !== null && device.signIn(world.ana, path));
    await action.prepare?.(device.page, world);
    for (const [label, text] of Object.entries(action.types ?? {})) {
      await field(device.page, label).fill(text);
    }
    await expect(await this.control(action.taps[0]!)).toBeEnabled();
    await device.untilIdle();
    await device.skip(action.dawdlesMs ?? DOUBLE_TAP_MS);
    this.before = await factsOn(this.server);
    return this;
  }

  /** Makes all the taps but the last, and gives the control that the last one is for. */
  async reach(taps = this.action.taps) {
    for (const target of taps.slice(0, -1)) {
      await (await this.control(target)).click();
      await this.device.skip(DOUBLE_TAP_MS);
    }
    return this.control(taps.at(-1)!);
  }

  async act(taps = this.action.taps) {
    await (await this.reach(taps)).click();
    await this.letUndoPass();
  }

  async letUndoPass() {
    await (this.action.undoMs && this.device.skip(this.action.undoMs));
  }

  /** By Retry where the screen offers it. */
  async actAgain(taps = this.action.taps) {
    await this.device.skip(A_WHILE_MS);
    const { page } = this.device;
    const retry = button(page, 'Retry');
    // A form that is closing uncovers the screen that has Retry, and that tells the setback again.
    const sameAgain = (await this.control(taps[0]!)).and(page.locator(':not(:disabled)'));
    await expect(retry.or(sameAgain).first()).toBeVisible();
    this.expectNothingSaidBut(this.lastWords, await this.device.takeAlerts());
    await this.act((await retry.isVisible()) ? ['Retry'] : taps);
  }

  /** The server has made the change `times` times, and no other change. */
  async expectStored(times: number) {
    const { adds = [], removes = [] } = this.action;
    const repeated = (facts: Words[]) => Array(times).fill(facts.map(String)).flat().sort();
    const stored = async () => {
      const { added, removed } = await this.changes();
      return { added: asPatterns(added, adds), removed: asPatterns(removed, removes) };
    };
    await expect
      .poll(stored, { ...OFTEN, message: 'what changed on the server' })
      .toEqual({ added: repeated(adds), removed: repeated(removes) });
  }

  /** The screen says `words` and nothing else, does not look done, and has kept what was typed. */
  async expectUnconfirmed(words?: Words) {
    const { page } = this.device;
    await this.expectOnlySaid(words);
    if (!this.action.appliesAtOnce) {
      expect(await this.signsOfNotDone(), 'signs that it is not done').not.toEqual([]);
    }
    for (const [label, text] of Object.entries(this.action.types ?? {})) {
      const input = field(page, label);
      const isKept = async () =>
        (await input.evaluateAll(all => all.map(one => (one as HTMLInputElement).value))).includes(
          text,
        ) || shown(page, text).isVisible();
      await expect.poll(isKept, { ...OFTEN, message: `${label} is kept` }).toBe(true);
    }
  }

  /** The screen looks done, has said `confirmation` and nothing else, and stays so. */
  async expectDone(confirmation?: Words) {
    const { device } = this;
    const looksDone = () =>
      expect
        .poll(() => this.signsOfNotDone(), { ...OFTEN, message: 'signs that it is not done' })
        .toEqual([]);
    await looksDone();
    await this.expectOnlySaid(confirmation);
    await device.untilIdle();
    await device.skip(A_WHILE_MS);
    await device.untilIdle();
    await looksDone();
    await this.expectOnlySaid(undefined);
    await expect(device.page.locator('[role=alert]:visible, [role=dialog]')).toHaveText([]);
  }

  private async changes() {
    return changesBetween(this.before, await factsOn(this.server));
  }

  private async control(target: Target) {
    const { page } = this.device;
    if (typeof target === 'function') {
      return target(page);
    }
    const sheet = page.locator('[aria-modal=true]');
    const front = (await sheet.count()) > 0 ? sheet : page;
    return front.getByRole('button', { name: target, exact: true }).first();
  }

  private async expectOnlySaid(words: Words | undefined) {
    const { device } = this;
    this.lastWords = words;
    const alerts: string[] = [];
    const isSaid = async () => {
      const isShown = words === undefined || (await shown(device.page, words).isVisible());
      alerts.push(...(await device.takeAlerts()));
      return isShown || alerts.some(alert => fits(alert, words)) || alerts;
    };
    await expect.poll(isSaid, { ...OFTEN, message: `the screen says ${words}` }).toBe(true);
    this.expectNothingSaidBut(words, alerts);
  }

  private expectNothingSaidBut(words: Words | undefined, alerts: string[]) {
    expect(
      alerts.filter(alert => !fits(alert, words) && !fits(alert, this.action.manner.progress)),
      'what else the screen said',
    ).toEqual([]);
  }

  private async signsOfNotDone() {
    const { page } = this.device;
    const { shows, hides = [] } = this.action;
    const wanted = typeof shows === 'function' ? shows((await this.changes()).added) : shows;
    const signs = [...wanted, ...hides].map(async target => {
      const sign = typeof target === 'function' ? target(page) : shown(page, target);
      const isShown = await sign.isVisible();
      return isShown === wanted.includes(target) ? [] : `${isShown ? 'has' : 'lacks'} ${sign}`;
    });
    return (await Promise.all(signs)).flat();
  }
}
