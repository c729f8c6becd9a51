import { useEffect, useId, useRef } from 'react';
import type { LottiePlayerProps } from '../../src/ui/PlatformViews';
import type { LottieCommand } from './lottieWorker';

// The player draws without the GPU. The loops are soft gradients, which need few pixels.
const CANVAS_SIZES = { loop: 288, once: 480 };

// dotLottie's own worker posts events for every frame, which would dominate the benchmark.
const worker = new Worker(new URL('./lottieWorker.ts', import.meta.url), { type: 'module' });

function sendCommand(command: LottieCommand): void {
  worker.postMessage(command, command.type === 'create' ? [command.canvas] : []);
}

/** Draws off the JavaScript thread, as the phones' players do. */
export function PreviewLottiePlayer({
  source,
  isPlaying,
  isLooping,
  speed,
  onFinish,
}: LottiePlayerProps) {
  const playerId = useId();
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current!.transferControlToOffscreen();
    sendCommand({ type: 'create', playerId, canvas, json: JSON.stringify(source), isLooping });
    return () => sendCommand({ type: 'destroy', playerId });
  }, [playerId, source, isLooping]);

  useEffect(
    () => sendCommand({ type: 'update', playerId, isPlaying, speed }),
    [playerId, isPlaying, speed],
  );

  useEffect(() => {
    const handleMessage = ({ data }: MessageEvent<string>) => data === playerId && onFinish();
    worker.addEventListener('message', handleMessage);
    return () => worker.removeEventListener('message', handleMessage);
  }, [playerId, onFinish]);

  const size = CANVAS_SIZES[isLooping ? 'loop' : 'once'];
  return (
    <canvas ref={canvasRef} width={size} height={size} style={{ width: '100%', height: '100%' }} />
  );
}
