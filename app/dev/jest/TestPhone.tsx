import { renderHook, waitFor } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { Provider } from 'react-redux';
import { useServerOrder } from '../../src/api/workOrders';
import { useOrderChanges, useWorkOrder } from '../../src/hooks/useWorkOrders';
import { selectNotSent, selectWaiting } from '../../src/redux/queue/selectors';
import { signIn } from '../../src/redux/session/thunks';
import type { AppStore } from '../../src/redux/types';
import { rig } from './rig';
import { startProcess } from './startProcess';

const running = new Set<TestPhone>();
afterEach(() => running.forEach(phone => phone.kill()));

export const until = (check: () => unknown) => waitFor(check, { interval: 10 });

/** The app's data layer with no screens, on storage that can fail and that outlives a kill. */
export class TestPhone {
  readonly disk = new Map<string, string>();
  keychain = null;
  /** Asked before each storage call, with a line such as `setItem queue:…` or `write`. */
  storageFails: (call: string) => boolean = () => false;
  store: AppStore;
  kill = () => {};
  readonly cueHandlers = new Set<() => void>();

  constructor(private readonly services = {}) {}

  static async of(person: { email: string }, services = {}) {
    const phone = new TestPhone(services);
    await phone.launch();
    await phone.signIn(person);
    return phone;
  }

  get state() {
    return this.store.getState();
  }

  get waiting() {
    return selectWaiting(this.state);
  }

  get notSent() {
    return selectNotSent(this.state);
  }

  /** Kills the app if it is running. Whatever that process still had in hand is never stored. */
  async launch() {
    this.kill();
    const fallible = calls =>
      mapValues(calls, (call, name) => async (...args) => {
        if (this.storageFails(`${String(name)} ${args[0] ?? ''}`)) {
          throw new Error('Storage failed');
        }
        return call(...args);
      });

    const { disk } = this;
    const { store, kill } = startProcess({
      ...this.services,
      storage: fallible({
        getItem: key => disk.get(key) ?? null,
        setItem: (key, value) => void disk.set(key, value),
        removeItem: key => void disk.delete(key),
        getAllKeys: () => [...disk.keys()],
        multiGet: keys => keys.map(key => [key, disk.get(key) ?? null]),
        multiSet: pairs => pairs.forEach(([key, value]) => disk.set(key, value)),
        multiRemove: keys => keys.forEach(key => disk.delete(key)),
      }),
      tokenStorage: fallible({
        read: () => this.keychain,
        write: tokens => void (this.keychain = tokens),
        clear: () => void (this.keychain = null),
      }),
      connectionCues: handler => {
        this.cueHandlers.add(handler);
        return () => this.cueHandlers.delete(handler);
      },
    });
    this.store = store;
    running.add(this);
    this.kill = () => {
      running.delete(this);
      this.kill = () => {};
      kill();
    };
    await this.#restored();
  }

  async signIn({ email }: { email: string }) {
    const { server } = rig;
    await server.anonymous.create('/auth/email/start', { email });
    await this.store.dispatch(
      signIn({ serverUrl: server.address, email }, server.codeSentTo(email)),
    );
    await this.#restored();
    await until(() => expect(this.disk.get('persist:session')).toContain(email));
  }

  /** As when the network changes, or the app returns to the foreground. */
  cue() {
    [...this.cueHandlers].forEach(handler => handler());
  }

  /** Mounts a hook, as a screen would. */
  mount(useHook, ...args) {
    const { store } = this;
    return renderHook(() => useHook(...args), {
      wrapper: props => <Provider store={store} {...props} />,
    });
  }

  /** What a hook gives at its first render, before any reply can have arrived. */
  glance(useHook, ...args) {
    const { result, unmount } = this.mount(useHook, ...args);
    unmount();
    return result.current;
  }

  /** Opens the order from what the phone holds, and changes its status or comments on it. */
  change({ id }: { id: string }, what: string, text?: string) {
    return this.changeAsShown(this.glance(useWorkOrder, id).data, what, text);
  }

  async changeAsShown(order, what: string, text?: string) {
    const { addComment, changeStatus } = this.glance(useOrderChanges, order);
    await (what === 'comment' ? addComment(text) : changeStatus(what, text));
  }

  hasSaved(orders: { id: string }[]) {
    return until(() => {
      const keys = [...this.disk.keys()].join();
      orders.forEach(({ id }) => expect(keys).toContain(useServerOrder.keyOf(id)));
    });
  }

  hasSentAll() {
    return until(() => expect(this.state.queue.isRead && this.waiting.length).toBe(0));
  }

  #restored() {
    return until(() => expect(this.state.restoration.isDone).toBe(true));
  }
}
