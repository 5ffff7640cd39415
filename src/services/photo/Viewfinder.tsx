import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

export type ViewfinderHandle = {
  /** Takes a picture, to pass to `cropPhoto`. Nothing means that there is no camera. */
  capture: () => Promise<string | undefined>;
};

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  side: 'front' | 'back';
  onError: (error: unknown) => void;
};

export function requestCamera(): Promise<boolean> {
  return VisionCamera.requestCameraPermission();
}

export function Viewfinder({ ref, side, onError }: ViewfinderProps) {
  const wanted = useCameraDevice(side);
  const other = useCameraDevice(side === 'front' ? 'back' : 'front');
  const device = wanted ?? other;
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  useImperativeHandle(ref, () => ({
    capture: async () =>
      device && encodeURI(`file://${(await output.capturePhotoToFile({}, {})).filePath}`),
  }));
  if (!device) return null;
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      // Android's faster surface follows neither the sheet's fade nor its rounded corners.
      implementationMode="compatible"
      resizeMode="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
