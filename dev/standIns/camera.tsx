import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { fitAspectRatio } from '../../src/shared/imaging/geometry';
import type { Camera, ViewfinderProps } from '../../src/shared/ports/camera';

const FLASH_DURATION_MS = 250;

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** A webcam has no flash, so the window turns white, as a phone's does for its front camera. */
async function withScreenFlash<Result>(capture: () => Promise<Result>): Promise<Result> {
  const flash = document.body.appendChild(document.createElement('div'));
  flash.style.cssText = 'position: fixed; inset: 0; background: white';
  await new Promise(resolve => setTimeout(resolve, FLASH_DURATION_MS));
  return capture().finally(() => flash.remove());
}

/** Captures the part of the video that the viewfinder shows. */
async function captureFrame(video: HTMLVideoElement, isMirrored: boolean): Promise<string> {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const aspectRatio = clientWidth > clientHeight ? 4 / 3 : 3 / 4;
  const { width, height } = fitAspectRatio(aspectRatio, { width: videoWidth, height: videoHeight });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  if (isMirrored) context.setTransform(-1, 0, 0, 1, width, 0);
  context.drawImage(video, (width - videoWidth) / 2, (height - videoHeight) / 2);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }));
}

function Viewfinder({ ref, position, onStarted, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const isMirrored = position === 'front';
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    const streamRequest = navigator.mediaDevices.getUserMedia({
      video: { facingMode: isMirrored ? 'user' : 'environment', width: 4032, height: 3024 },
    });
    streamRequest.then(
      stream => (video.srcObject = stream),
      (error: unknown) => reportError(error),
    );
    return () => void streamRequest.then(stopStream, () => undefined);
  }, [isMirrored]);

  useImperativeHandle(ref, () => ({
    capturePhoto(flashMode) {
      const video = videoRef.current!;
      const capture = () => captureFrame(video, isMirrored);
      return flashMode === 'on' ? withScreenFlash(capture) : capture();
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onStarted}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'granted';
}

export const browserCamera: Camera = {
  hasPermission,

  async requestPermission() {
    if (await hasPermission()) return true;
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      return true;
    } catch (error) {
      // Without a camera the browser does not prompt, and `listDevices` reports the absence.
      return error instanceof DOMException && error.name === 'NotFoundError';
    }
  },

  openSettings: () =>
    Promise.resolve(alert('Allow the camera in the site settings, beside the address bar.')),

  /** The browser picks the camera nearest to each position, so one webcam serves both. */
  async listDevices() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    if (!devices.some(device => device.kind === 'videoinput')) return [];
    return [
      { position: 'back', hasFlash: true },
      { position: 'front', hasFlash: true },
    ];
  },

  Viewfinder,
};
