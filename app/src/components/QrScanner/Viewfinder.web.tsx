import {frameLoop, QRCanvas, rearCamera} from 'qr/dom.js';
import {useEffect, useRef, type ReactNode} from 'react';
import type {ViewfinderProps} from './types';

/** Starts the camera, and gives back the way to stop it. */
async function scan(
  video: HTMLVideoElement,
  {onCode, onProblem}: ViewfinderProps,
): Promise<() => void> {
  const camera = await rearCamera(video);
  const canvas = new QRCanvas();
  const stopLoop = frameLoop(() => {
    camera.readFrame(canvas, true).then(
      text => typeof text === 'string' && onCode(text),
      () => onProblem('failed'),
    );
  }, video);
  return () => {
    stopLoop();
    camera.stop();
  };
}

export function Viewfinder({onCode, onProblem}: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (!video.current) {
      return;
    }
    const started = scan(video.current, {onCode, onProblem}).catch(
      (error: Error) =>
        onProblem(error.name === 'NotAllowedError' ? 'denied' : 'failed'),
    );
    return () => {
      started.then(stop => stop?.());
    };
  }, [onCode, onProblem]);
  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={filling} />
  );
}

const filling = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
