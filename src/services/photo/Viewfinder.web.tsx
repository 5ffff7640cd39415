import { useEffect, useImperativeHandle, useRef } from 'react';
import { PHOTO } from '../../domain/images/picking';
import { UserError } from '../../domain/userError';
import type * as Phone from './Viewfinder';

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const stop = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

export const requestCamera: typeof Phone.requestCamera = async () => {
  try {
    stop(await navigator.mediaDevices.getUserMedia({ video: true }));
    return true;
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return false;
    throw new UserError('error.noCamera');
  }
};

export function Viewfinder({ ref, side, onError }: Phone.ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: side === 'front' ? 'user' : 'environment', height: PHOTO.height },
    });
    opening.then(stream => video.current && (video.current.srcObject = stream), onError);
    return () => void opening.then(stop, () => undefined);
  }, [side, onError]);
  useImperativeHandle(ref, () => ({
    async capture() {
      const source = video.current;
      if (!source) return undefined;
      await source.play();
      const canvas = new OffscreenCanvas(source.videoWidth, source.videoHeight);
      canvas.getContext('2d')?.drawImage(source, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob());
    },
  }));
  return <video ref={video} autoPlay playsInline muted style={fill} />;
}
