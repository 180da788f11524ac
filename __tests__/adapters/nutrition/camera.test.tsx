import { render, screen } from '@testing-library/react-native';
import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '@/lib/adapters/nutrition/camera';
import { resizePhoto } from '@/lib/adapters/nutrition/resizePhoto';

const mockPicture = { uri: 'file:///original.jpg', width: 3024, height: 4032 };
const mockDeleteFile = jest.fn();
const mockImage = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///resized.jpg' })),
  release: jest.fn(),
};
const mockContext = {
  resize: jest.fn(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => mockPicture;
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ uri, exists: true, delete: () => mockDeleteFile(uri) })),
}));

function renderViewfinder(props) {
  render(<camera.Viewfinder isTorchOn={false} {...props} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

describe('camera', () => {
  it('returns the answer to the permission request', async () => {
    expect(await camera.requestPermission()).toBe(true);
  });

  it('checks the permission without a request', async () => {
    expect(await camera.hasPermission()).toBe(false);
    expect(ExpoCamera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('turns the torch on', () => {
    expect(renderViewfinder({ isTorchOn: true }).enableTorch).toBe(true);
  });

  it.each([
    ['upc_e', true],
    ['ean8', false],
  ])('reports a %s code with isUpcE=%s', (type, isUpcE) => {
    const onBarcode = jest.fn();

    renderViewfinder({ onBarcode }).onBarcodeScanned({ type, data: '01234565' });

    expect(onBarcode).toHaveBeenCalledWith({ digits: '01234565', isUpcE });
  });

  it('returns the resized file of a photo', async () => {
    const ref = createRef();
    renderViewfinder({ ref });

    expect((await ref.current.takePhoto()).file.uri).toBe('file:///resized.jpg');
  });
});

describe('resizePhoto', () => {
  it.each([
    [3024, 4032, [[{ height: 1280 }]]],
    [4032, 3024, [[{ width: 1280 }]]],
    [960, 1280, []],
  ])('resizes %d × %d with %j', async (width, height, expected) => {
    await resizePhoto({ ...mockPicture, width, height });

    expect(mockContext.resize.mock.calls).toEqual(expected);
  });

  it('deletes the original even when rendering fails', async () => {
    mockContext.renderAsync.mockRejectedValueOnce(new Error('out of memory'));

    await expect(resizePhoto(mockPicture)).rejects.toThrow('out of memory');

    expect(mockDeleteFile.mock.calls).toEqual([[mockPicture.uri]]);
  });
});
