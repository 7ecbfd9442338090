import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { newPhone } from './support/launch';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const LINKS = {
  deepLink: 'approval://inbox',
  iosStoreUrl: 'https://apps.apple.com/app/id1',
  androidStoreUrl: 'market://details?id=com.example.approval',
  webUrl: 'https://example.com/approval',
};
const STORE_PAGE = Platform.OS === 'ios' ? LINKS.iosStoreUrl : LINKS.androidStoreUrl;

/** Taps a tile on a phone whose apps take only these links. The system rejects a link that no app takes. */
async function tapTile(openable: string[], links = {}) {
  const opened: string[] = [];
  jest.mocked(openBrowserAsync).mockClear();
  jest.spyOn(Linking, 'openURL').mockImplementation(async (link) => {
    if (!openable.includes(link)) throw new Error(`Unable to open URL: ${link}`);
    opened.push(link);
  });
  const { fake, launch } = newPhone();
  const companyId = fake.world.me.company.id;
  fake.world.addOns.push({
    id: randomUUID(),
    companyId,
    service: null,
    label: '전자결재',
    iconUrl: null,
    order: 0,
    ...LINKS,
    ...links,
  });
  launch();
  fireEvent.press(await screen.findByRole('button', { name: '전자결재' }));
  return opened;
}

test("acceptance check 10: a tile whose app is not installed opens this platform's store page", async () => {
  const opened = await tapTile([LINKS.iosStoreUrl, LINKS.androidStoreUrl]);
  await waitFor(() => expect(opened).toEqual([STORE_PAGE]));
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('an installed app opens, and nothing else', async () => {
  const opened = await tapTile(Object.values(LINKS));
  await waitFor(() => expect(opened).toEqual([LINKS.deepLink]));
});

test('with neither app nor store, the web page opens', async () => {
  await tapTile([]);
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(LINKS.webUrl));
});

test('a tile that nothing opens says so', async () => {
  await tapTile([], { webUrl: null });
  expect(await screen.findByText('이 기기에서는 열 수 없어요')).toBeOnTheScreen();
});
