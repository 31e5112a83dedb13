import type { BrowserContext, Page } from '@playwright/test';

type Options = Record<string, unknown>;
type Method = (options: Options) => unknown;

const PLUGINS = {
  ActionSheet: ['showActions'],
  App: ['minimizeApp'],
  Camera: ['checkPermissions', 'takePhoto', 'chooseFromGallery'],
  Dialog: ['confirm'],
  Filesystem: ['readFile', 'writeFile', 'appendFile', 'deleteFile', 'rmdir', 'readdir'],
  Geolocation: ['checkPermissions', 'getCurrentPosition'],
  Keyboard: [],
  NativeSettings: ['open'],
  Network: ['getStatus'],
  Preferences: ['get', 'set', 'remove'],
  PushNotifications: [
    'checkPermissions',
    'requestPermissions',
    'createChannel',
    'register',
    'unregister',
    'removeAllDeliveredNotifications',
    'removeListener',
  ],
  Share: ['canShare', 'share'],
  SystemBars: ['setStyle'],
};

/** Rejects as a plugin does, with one of its documented codes. */
export function refusal(code: string): Method {
  return () => {
    throw Object.assign(new Error(code), { code });
  };
}
const missingFile = refusal('OS-PLUG-FILE-0008');

/** Stands where Capacitor's Android side would, so that the app and the plugins' own JavaScript take their native paths. */
function installInPage(plugins: typeof PLUGINS) {
  const host = window as unknown as Options & {
    askPhone(name: string, options?: Options): Promise<{ value: unknown; error?: object }>;
  };
  const methodsOf = (names: string[]) => [
    ...names.map((name) => ({ name, rtype: 'promise' })),
    { name: 'addListener', rtype: 'callback' },
  ];
  host.androidBridge = {};
  host.Capacitor = {
    PluginHeaders: Object.entries(plugins).map(([name, methods]) => ({ name, methods: methodsOf(methods) })),
    async nativePromise(plugin: string, method: string, options?: Options) {
      const { value, error } = await host.askPhone(`${plugin}.${method}`, options);
      if (error) throw Object.assign(new Error(), error);
      return value;
    },
    nativeCallback(
      plugin: string,
      _method: string,
      { eventName }: { eventName: string },
      listener: (data: unknown) => void,
    ) {
      addEventListener(`${plugin}.${eventName}`, (event) => listener((event as CustomEvent).detail));
      host[`${plugin}.${eventName} is heard`] = true;
    },
  };
}

/** A phone whose storage outlives the app's pages. Tests change `methods` to choose what each plugin answers. */
export class FakePhone {
  readonly calls: { name: string; options: Options }[] = [];
  readonly preferences = new Map<unknown, unknown>();
  readonly files = new Map<string, string>();

  readonly methods: Record<string, Method> = {
    'Camera.checkPermissions': () => ({ camera: 'prompt', photos: 'prompt' }),
    'Geolocation.checkPermissions': () => ({ location: 'prompt', coarseLocation: 'prompt' }),
    'Network.getStatus': () => ({ connected: true, connectionType: 'wifi' }),
    'Share.canShare': () => ({ value: true }),
    'Preferences.get': ({ key }) => ({ value: this.preferences.get(key) ?? null }),
    'Preferences.set': ({ key, value }) => void this.preferences.set(key, value),
    'Preferences.remove': ({ key }) => void this.preferences.delete(key),
    'Filesystem.readFile': (file) => ({ data: this.files.get(pathOf(file)) ?? missingFile(file) }),
    'Filesystem.writeFile': (file) => (
      this.files.set(pathOf(file), String(file.data)),
      { uri: `file:///${pathOf(file)}` }
    ),
    'Filesystem.appendFile': (file) =>
      void this.files.set(pathOf(file), (this.files.get(pathOf(file)) ?? '') + String(file.data)),
    'Filesystem.deleteFile': (file) => this.files.delete(pathOf(file)) || missingFile(file),
    'Filesystem.rmdir': (folder) => this.within(folder).forEach(([path]) => this.files.delete(path)),
    'Filesystem.readdir': (folder) => ({
      files: this.within(folder).map(([path, data], mtime) => ({
        name: path.split('/').at(-1),
        size: data.length,
        mtime,
      })),
    }),
  };

  /** For `prepare`. A session that the test gave the browser moves to the phone's own storage. */
  readonly install = async (device: BrowserContext) => {
    const [session] = (await device.storageState()).origins.flatMap(({ localStorage }) => localStorage);
    if (session) this.preferences.set('session', session.value);
    await device.exposeFunction('askPhone', (name: string, options: Options = {}) => this.answer(name, options));
    await device.addInitScript(installInPage, PLUGINS);
  };

  callsTo(name: string): Options[] {
    return this.calls.filter((call) => call.name === name).map(({ options }) => options);
  }

  /** Sends an event such as `App.appUrlOpen`, once the app listens for it. */
  async emit(page: Page, name: string, detail: object = {}): Promise<void> {
    await page.waitForFunction((event) => `${event} is heard` in window, name);
    await page.evaluate((event) => dispatchEvent(new CustomEvent(event.name, event)), { name, detail });
  }

  /** Ionic starts to listen only when the browser is idle, and passes on each press that it takes. */
  async pressBack(page: Page): Promise<void> {
    await page.waitForFunction(() => {
      let isTaken = false;
      document.addEventListener('ionBackButton', () => (isTaken = true), { once: true });
      document.dispatchEvent(new Event('backbutton'));
      return isTaken;
    });
  }

  private within(folder: Options) {
    return [...this.files].filter(([path]) => path.startsWith(`${pathOf(folder)}/`));
  }

  private async answer(name: string, options: Options) {
    this.calls.push({ name, options });
    try {
      return { value: await this.methods[name]?.(options) };
    } catch (error) {
      const { message, code } = error as Error & { code?: string };
      return { error: { message, code } };
    }
  }
}

function pathOf({ directory, path }: Options): string {
  return `${String(directory)}/${String(path)}`;
}
