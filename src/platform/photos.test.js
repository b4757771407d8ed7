import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { choosePhoto, takePhoto } from './photos';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
// The library ships no mock.
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({
    assets: [{ base64: 'AAAA', type: 'image/jpeg' }],
  });
});

describe('takePhoto', () => {
  it('returns the photo as base64', async () => {
    expect(await takePhoto()).toEqual({
      status: 'picked',
      base64: 'AAAA',
      mimeType: 'image/jpeg',
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('reports the response %j as %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await takePhoto()).toEqual({ status });
  });

  if (Platform.OS === 'ios') {
    it.each([
      ['blocked', 'denied'],
      ['unavailable', 'unavailable'],
    ])('reports the camera permission %s as %s', async (permission, status) => {
      request.mockResolvedValue(permission);

      expect(await takePhoto()).toEqual({ status });
    });
  } else {
    it('requests no permission', async () => {
      await takePhoto();

      expect(request).not.toHaveBeenCalled();
    });
  }
});

describe('choosePhoto', () => {
  it.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('labels an asset of type %s as %s', async (type, mimeType) => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ base64: 'AAAA', type }],
    });

    expect(await choosePhoto()).toMatchObject({ mimeType });
  });

  it('refuses an image that would not fit into the offline queue', async () => {
    const base64 = 'A'.repeat(1_500_004);
    launchImageLibrary.mockResolvedValue({
      assets: [{ base64, type: 'image/png' }],
    });

    expect(await choosePhoto()).toEqual({ status: 'tooLarge' });
  });
});
