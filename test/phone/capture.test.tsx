import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { permission, photoInCache, preview } from './support/camera';
import { newPhone } from './support/launch';

jest.mock('expo-camera', () => jest.requireActual('./support/camera').expoCamera);
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/camera').expoImageManipulator);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const press = (element) => act(async () => fireEvent.press(element));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const statesOn = (fake) => [...fake.world.captures.values()].map(({ state }) => state);
const storedPhotos = (fake) => new Directory(Paths.document, 'captures', fake.world.me.user.id).list();

async function openBatch() {
  const phone = newPhone();
  phone.launch('/capture');
  await press(await screen.findByText('연속'));
  return phone;
}

async function shoot(count) {
  const shutter = screen.getByLabelText('셔터');
  for (let shot = 0; shot < count; shot++) await press(shutter);
}

beforeEach(() => permission.get.mockResolvedValue({ granted: true }));

test('acceptance check 5: a batch stops at 100, with the shutter disabled and 100 jobs queued', async () => {
  const { fake } = await openBatch();
  await shoot(101);
  expect(screen.getByText('100 / 100')).toBeVisible();
  expect(screen.getByLabelText('셔터')).toBeDisabled();
  await waitFor(() => expect(fake.world.captures.size).toBe(100));
});

test('acceptance check 12: three cards captured in airplane mode reach review after reconnecting', async () => {
  const { fake } = await openBatch();
  fake.fail('offline');
  await shoot(3);
  await press(screen.getByText('완료'));
  expect(await screen.findAllByText('연결되면 올려요')).toHaveLength(3);
  expect(statesOn(fake)).toEqual([]);

  fake.recover();
  await screen.findByText('3장 차례로 검토');
  expect(statesOn(fake)).toEqual(['review', 'review', 'review']);
});

test('a single shot stills the preview, which moves again only if the photo could not be kept', async () => {
  newPhone().launch('/capture');
  await screen.findByLabelText('셔터');
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('The disk is full'));
  await shoot(1);
  await waitFor(() => expect(preview.resumePreview).toHaveBeenCalledTimes(1));

  await shoot(1);
  await waitFor(() => expect(screen.getPathname()).toMatch(/^\/review\//));
  expect(preview.pausePreview).toHaveBeenCalledTimes(2);
  expect(preview.resumePreview).toHaveBeenCalledTimes(1);
});

test.each(['lostReply', 'timeout'])(
  'after a %s and a killed app, each photo arrives once and then leaves the device',
  async (fault) => {
    const { fake, launch } = await openBatch();
    fake.fail(fault, { on: 'POST /captures' });
    await shoot(2);
    await pass(130_000);
    expect(storedPhotos(fake)).toHaveLength(2);
    screen.unmount();

    fake.recover();
    launch('/queue');
    await screen.findByText('2장 차례로 검토');
    expect(statesOn(fake)).toEqual(['review', 'review']);
    await pass(130_000);
    expect(storedPhotos(fake)).toEqual([]);
  },
);

test('a 429 keeps the job queued, says when it resumes, and resumes by itself', async () => {
  const { fake } = await openBatch();
  fake.fail('recognition_limit', { on: 'POST /captures', times: 1 });
  await shoot(1);
  await screen.findByText(/^\d\d:\d\d에 다시 시작$/);
  expect(statesOn(fake)).toEqual([]);
  await pass(600_000);
  await waitFor(() => expect(statesOn(fake)).toEqual(['review']));
});

test('a HEIC from the gallery becomes a JPEG of 2000 px outside the cache, and opens Review', async () => {
  const { fake, launch } = newPhone();
  const heic = photoInCache({ width: 8064, height: 6048 }, 'heic');
  launchImageLibraryAsync.mockResolvedValue({ assets: [heic] });
  launch('/capture');
  await press(await screen.findByText('갤러리'));
  await screen.findByDisplayValue('고객1');
  expect(storedPhotos(fake).map((file) => JSON.parse(file.textSync()))).toEqual([
    { width: 2000, height: 1500, format: 'jpeg' },
  ]);
  expect(new File(heic.uri).exists).toBe(false);
});

test('a blocked camera leads to Settings, and starts on coming back with the permission', async () => {
  permission.get.mockResolvedValue({ granted: false, canAskAgain: false });
  AppState.addEventListener.mockClear();
  newPhone().launch('/capture');
  await press(await screen.findByText('설정 열기'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByLabelText('셔터')).toBeNull();

  permission.get.mockResolvedValue({ granted: true });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByLabelText('셔터')).toBeEnabled();
});

test('a permission request that throws leaves the gallery and typing', async () => {
  permission.get.mockResolvedValue({ granted: false, canAskAgain: true });
  permission.request.mockRejectedValue(new Error('No activity'));
  newPhone().launch('/capture');
  await screen.findByText('카메라를 켤 수 없어요');
  expect(screen.getByText('갤러리에서 고르기')).toBeVisible();
  expect(screen.getByText('직접 입력')).toBeVisible();
});
