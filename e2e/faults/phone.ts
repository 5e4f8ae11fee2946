import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { makePhoto } from '../../backend/src/testing/photos.ts';

/** React Native's FormData reads a file from its address, where Node's wants the bytes. */
globalThis.FormData = class extends FormData {
  override append(field: string, file: unknown) {
    const { uri, name, type } = file as Record<string, string>;
    super.append(field, new Blob([fs.readFileSync(fileURLToPath(uri!))], { type }), name);
  }
};

/** The app's real services, over stand-ins for the native modules. Storage outlasts a launch. */
export class Phone {
  storage = new Map<string, string>();
  folder = fs.mkdtempSync(path.join(tmpdir(), 'wlc phone-'));
  isStorageFull = false;
  app!: ReturnType<Phone['load']>;
  private life = { isAlive: false, onAppState: [] as ((state: string) => void)[] };
  private serverUrl: string;

  constructor(serverUrl: string) {
    this.serverUrl = serverUrl;
  }

  /** Kills the running app wherever it is, and starts it cold. */
  async launch() {
    this.kill();
    jest.isolateModules(() => (this.app = this.load()));
    await this.app.startApp();
  }

  kill() {
    this.life.isAlive = false;
  }

  comeToFront() {
    this.life.onAppState.forEach(listener => listener('active'));
  }

  /** Makes this launch's back-off waits pass at once, and lists how long each would have been. */
  skipWaits() {
    const waits: number[] = [];
    const { prototype } = this.app.BackOff;
    const { schedule } = prototype;
    const { setTimeout } = globalThis;
    const timeouts = jest.spyOn(globalThis, 'setTimeout');
    prototype.schedule = function (retry) {
      timeouts.mockImplementationOnce((run, ms) => {
        waits.push(ms!);
        return setTimeout(run);
      });
      schedule.call(this, retry);
    };
    return waits;
  }

  /** As the resizer leaves one, in the cache folder. */
  async takePhoto(seed = 1) {
    const file = path.join(this.folder, 'cache', `${randomUUID()}.jpg`);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, await makePhoto(seed, 96, 72));
    return { uri: pathToFileURL(file).href };
  }

  get items() {
    return this.app.useOutbox.getState().items;
  }

  get keptPhotos() {
    return fs.readdirSync(path.join(this.folder, 'documents', 'outbox'));
  }

  private load() {
    const life = (this.life = { isAlive: true, onAppState: [] as Phone['life']['onAppState'] });
    // Each native call takes a turn of the event loop, and a killed app's never return.
    const turn = () => new Promise(resolve => setImmediate(() => life.isAlive && resolve(null)));
    const native =
      <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
      (...args: Args) =>
        turn()
          .then(() => work(...args))
          .finally(() => life.isAlive || turn());
    const local = (file: string) => file.replace('file://', '');
    const { storage } = this;
    const modules = {
      'react-native': {
        AppState: {
          addEventListener: (_: string, listener: () => void) => life.onAppState.push(listener),
        },
      },
      'react-native-config': { SERVER_URL: this.serverUrl },
      'react-native-haptic-feedback': { trigger() {} },
      '@react-native-community/netinfo': { configure() {}, addEventListener() {} },
      '@d11/react-native-fast-image': { clearMemoryCache() {}, clearDiskCache() {} },
      '@react-native-async-storage/async-storage': {
        createAsyncStorage: () => ({
          getItem: native((key: string) => storage.get(key) ?? null),
          getMany: native((keys: string[]) =>
            Object.fromEntries(keys.map(key => [key, storage.get(key) ?? null])),
          ),
          getAllKeys: native(() => [...storage.keys()]),
          removeItem: native((key: string) => void storage.delete(key)),
          removeMany: native((keys: string[]) => keys.forEach(key => storage.delete(key))),
          setItem: native((key: string, value: string) => {
            if (this.isStorageFull) {
              throw new Error('database or disk is full');
            }
            storage.set(key, value);
          }),
        }),
      },
      '@dr.pogodin/react-native-fs': {
        DocumentDirectoryPath: path.join(this.folder, 'documents'),
        mkdir: native((folder: string) => fs.mkdirSync(folder, { recursive: true })),
        copyFile: native((source: string, target: string) =>
          fs.copyFileSync(local(source), local(target)),
        ),
        exists: native((file: string) => fs.existsSync(file)),
        readdir: native((folder: string) => fs.readdirSync(folder)),
        unlink: native((file: string) => fs.unlinkSync(file)),
      },
    };

    Object.entries(modules).forEach(([name, module]) => jest.doMock(name, () => module));
    jest.doMock('../../frontend/src/services/reminders/scheduler.ts', () =>
      require('../../frontend/src/services/reminders/scheduler.web.ts'),
    );
    // Nor does a killed app send or hear anything more.
    const axios = require('axios');
    axios.defaults.adapter = native(axios.getAdapter('http'));

    return require('./appServices.ts') as typeof import('./appServices.ts');
  }
}
