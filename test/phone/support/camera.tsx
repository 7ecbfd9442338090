import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';

// Stand-ins for the camera and the image manipulator. A "photo" is a file that states its size.

let serial = 0;

export function photoInCache(size = { width: 3024, height: 4032 }, extension = 'jpg') {
  const file = new File(Paths.cache, `photo-${serial++}.${extension}`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(size));
  return { uri: file.uri, ...size };
}

export const permission = { get: jest.fn(), request: jest.fn() };

export const preview = { pausePreview: jest.fn(), resumePreview: jest.fn() };

export const expoCamera = {
  useCameraPermissions: () => [null, permission.request, permission.get],
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ ...preview, takePictureAsync: async () => photoInCache() }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  },
};

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let resized;
      const context = {
        release() {},
        resize(size) {
          resized = size;
          return context;
        },
        async renderAsync() {
          const size = resized ?? JSON.parse(new File(uri).textSync());
          return {
            ...size,
            release() {},
            saveAsync: async ({ format }) => photoInCache({ ...size, format }),
          };
        },
      };
      return context;
    },
  },
};
