import { createElement } from 'react';
import { CachesDirectoryPath, files } from '../fakeFs';

/** A phone with a back camera only. */
export const useCameraDevice = position => (position === 'back' ? { position } : undefined);
export const VisionCamera = { requestCameraPermission: jest.fn() };
export const CommonResolutions = { QHD_4_3: { width: 1440, height: 1920 } };
export const Camera = props => createElement('Camera', { ...props, testID: 'camera' });

const output = {
  async capturePhotoToFile() {
    const filePath = `${CachesDirectoryPath}/shot.jpg`;
    files.set(filePath, Buffer.from('shot'));
    return { filePath };
  },
};
export const usePhotoOutput = () => output;
