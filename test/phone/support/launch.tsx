import { deviceServices } from '@inyeon/app/services/deviceServices';
import { ServicesContext } from '@inyeon/app/services/services';
import type { Services } from '@inyeon/app/services/services';
import { openStorage } from '@inyeon/app/services/storage/deviceStorage';
import { configure, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createFakeBackend } from '../../fake/backend';
import type { FakeBackend } from '../../fake/backend';

configure({ asyncUtilTimeout: 10_000 });

const SCREEN = { width: 360, height: 760, scale: 3, fontScale: 1 };
Dimensions.set({ window: SCREEN, screen: SCREEN });

function transportTo(fake: FakeBackend, savedFiles: File[]): Services['transport'] {
  return {
    fetch: fake.fetch,
    async upload({ url, headers, fieldName, file, fields, signal }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append(fieldName, new File([file.uri], 'upload'));
      const response = await fake.fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    save(name, type) {
      const parts: BlobPart[] = [];
      return {
        write: (bytes) => parts.push(bytes),
        finish: async () => void savedFiles.push(new File(parts, name, { type })),
        discard() {},
      };
    },
  };
}

/** A phone with the app freshly installed, talking to a fake backend of its own. */
export function newPhone({ signedIn = true, ...handedIn }: Partial<Services> & { signedIn?: boolean } = {}) {
  jest.requireMock('react-native-mmkv').stores.clear();
  const fake = createFakeBackend();
  const savedFiles: File[] = [];
  let token = signedIn ? fake.world.token : null;
  if (signedIn) openStorage('device').write('session', { status: 'verified', me: null, ending: null });

  const services: Services = {
    ...deviceServices('http://fake.test'),
    transport: transportTo(fake, savedFiles),
    tokenStore: {
      load: () => token,
      save: async (given) => void (token = given),
      clear: async () => void (token = null),
    },
    ...handedIn,
  };

  return {
    fake,
    savedFiles,
    /** Starts the real routes, on fake timers. `screen.unmount()` kills the app; what it stored stays. */
    launch: (initialUrl = '/') =>
      renderRouter(`${__dirname}/../../../app/src/app`, {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      }),
  };
}
