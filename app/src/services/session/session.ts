import { Me, USER_HEADER, VERSION_HEADER, isApiError } from '@inyeon/contract';
import type { ApiError, ErrorCode } from '@inyeon/contract';
import { focusManager, onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { nativeApplicationVersion } from 'expo-application';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createConnection } from '../api/connection';
import type { Client, Connection } from '../api/connection';
import type { Line } from '../api/line';
import { Connectivity } from '../connectivity';
import type { Services } from '../services';
import { openUserStorage } from '../storage/deviceStorage';
import type { DeviceStorage, UserStorage } from '../storage/deviceStorage';
import { createStoredState } from '../storage/storedState';

const Ending = z.enum(['signedOut', 'expired', 'suspended', 'deleted']);
export type Ending = z.infer<typeof Ending>;

const SessionState = z.object({
  /** `suspended` is someone who proved their phone while suspended, and may only leave their company. */
  status: z.enum(['unverified', 'verified', 'suspended']),
  me: Me.nullable(),
  /** Why the last session ended. */
  ending: Ending.nullable(),
});
export type SessionState = z.infer<typeof SessionState>;

const NOBODY: SessionState = { status: 'unverified', me: null, ending: null };

/** Prefixes the id of each user whose storage this session opened; a headquarters admin has several. */
const OPENED = 'opened:';

const ABOUT_THE_USER: readonly (ErrorCode | undefined)[] = [
  'unauthenticated',
  'suspended',
  'not_approved',
  'user_changed',
  'forbidden',
];

/** Who uses the app. It opens from the stored copy, and only the server's answer to `/me` ends it unasked. */
export class Session {
  readonly state: StoreApi<SessionState>;
  private readonly connectivity = new Connectivity(() => this.unwatched().service.health());
  private readonly endListeners = new Set<(ending: Ending) => unknown>();
  /** Raised at each change of user, so that a slow answer about the last one is dropped. */
  private era = 0;

  constructor(
    private readonly services: Pick<Services, 'serverUrl' | 'transport' | 'tokenStore'>,
    readonly deviceStorage: DeviceStorage,
  ) {
    this.state = createStoredState(deviceStorage, { key: 'session', schema: SessionState, initial: NOBODY });
  }

  start(): () => void {
    const check = (due: boolean): void => void (due && this.refresh());
    const stops = [
      this.connectivity.start(),
      this.onEnd(() => this.services.transport.clearSaved?.()),
      focusManager.subscribe(check),
      onlineManager.subscribe(check),
    ];
    check(true);
    return () => stops.forEach((stop) => stop());
  }

  /** The server refuses a connection made for one user once the session is another's. */
  connect(userId?: string): Connection {
    return createConnection(this.line((error) => this.hear(error), userId));
  }

  openStorage(userId: string): UserStorage {
    this.deviceStorage.write(OPENED + userId, true);
    return openUserStorage(userId);
  }

  async verify(phone: string, code: string): Promise<void> {
    const { token } = await this.connect().client.auth.verify({ phone, code });
    await this.services.tokenStore.save(token);
    this.begin({ ...NOBODY, status: 'verified' });
  }

  /** Takes the `Me` that joining, leaving or switching company answered with. */
  adopt(me: Me): void {
    this.begin({ ...NOBODY, status: 'verified', me });
  }

  /** Fetches `Me` anew, and rejects if the server gave no answer about it. */
  async load(): Promise<void> {
    if (this.state.getState().status === 'unverified') return;
    const { era } = this;
    try {
      const me = await this.unwatched().me.get();
      if (era === this.era)
        this.state.setState((old) => ({ status: 'verified', me: replaceEqualDeep(old.me, me) }));
    } catch (error) {
      if (era === this.era) await this.obey(error);
    }
  }

  /** As `load`, but keeps the stored copy when offline. Call it after changing points, team or company. */
  refresh = (): Promise<void> => this.load().catch(() => this.connectivity.probe());

  async signOut(): Promise<void> {
    const told = this.unwatched().auth.signOut();
    // A phone can forget its token without the server, but only the server can clear a browser's cookie.
    if (this.services.tokenStore.load()) told.catch(() => {});
    else await told.catch((error: unknown) => isApiError(error, 'unauthenticated') || Promise.reject(error));
    await this.end('signedOut');
  }

  async deleteAccount(closeCompany: boolean): Promise<void> {
    await this.connect().client.me.delete({ closeCompany });
    await this.end('deleted');
  }

  /** For clearing what is kept outside `UserStorage`, such as files. Returns the function that stops it. */
  onEnd(listener: (ending: Ending) => unknown): () => void {
    this.endListeners.add(listener);
    return () => void this.endListeners.delete(listener);
  }

  private begin(state: SessionState): void {
    this.era++;
    this.state.setState(state);
  }

  private async obey(refusal: unknown): Promise<void> {
    if (isApiError(refusal, 'unauthenticated')) return this.end('expired');
    if (!isApiError(refusal, 'suspended')) throw refusal;
    if (!this.state.getState().me) return this.state.setState({ status: 'suspended' });
    this.unwatched()
      .auth.signOut()
      .catch(() => {});
    return this.end('suspended');
  }

  private async end(ending: Ending): Promise<void> {
    const cleanUps = [...this.endListeners].map(async (listener) => listener(ending));
    this.begin({ ...NOBODY, ending });
    await Promise.allSettled([this.services.tokenStore.clear(), ...cleanUps]);
    for (const key of this.deviceStorage.keys(OPENED)) {
      const { work, cache } = openUserStorage(key.slice(OPENED.length));
      cache.clear();
      if (ending === 'deleted') work.clear();
      this.deviceStorage.remove(key);
    }
  }

  private hear(error: ApiError | null): void {
    if (ABOUT_THE_USER.includes(error?.code)) void this.refresh();
    else if ((error?.code !== 'unavailable') !== onlineManager.isOnline()) void this.connectivity.probe();
  }

  private unwatched(): Client {
    return createConnection(this.line(() => {})).client;
  }

  private line(onOutcome: Line['onOutcome'], userId?: string): Line {
    const { serverUrl, transport, tokenStore } = this.services;
    const token = tokenStore.load();
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(userId && { [USER_HEADER]: userId }),
      ...(nativeApplicationVersion && { [VERSION_HEADER]: nativeApplicationVersion }),
    };
    return { serverUrl, transport, headers, onOutcome };
  }
}
