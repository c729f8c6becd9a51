import {
  type DotLottie,
  DotLottieReact,
  type DotLottieWorker,
  DotLottieWorkerReact,
  setWasmUrl,
} from '@lottiefiles/dotlottie-react';
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';
import { useEffect, useMemo, useState } from 'react';
import type { LottiePlayerProps } from '../../src/ui/PlatformViews';

// The default URL is a CDN. The worker cannot resolve a relative one.
setWasmUrl(new URL(wasmUrl, location.href).href);

// This player draws without the GPU. The loops are soft gradients, which need few pixels.
const RENDER_CONFIGS = {
  loop: { devicePixelRatio: 0.5, autoResize: true },
  once: { devicePixelRatio: 1 },
};

export function PreviewLottiePlayer({
  source,
  isPlaying,
  isLooping,
  speed,
  onFinish,
}: LottiePlayerProps) {
  const [player, setPlayer] = useState<DotLottie | DotLottieWorker | null>(null);
  const json = useMemo(() => JSON.stringify(source), [source]);

  useEffect(() => void (isPlaying ? player?.play() : player?.pause()), [player, isPlaying]);
  useEffect(() => {
    player?.addEventListener('complete', onFinish);
    return () => player?.removeEventListener('complete', onFinish);
  }, [player, onFinish]);

  // Each worker player receives the frame events of all others, so only the few loops use it.
  const Player = isLooping ? DotLottieWorkerReact : DotLottieReact;
  return (
    <Player
      data={json}
      autoplay
      loop={isLooping}
      speed={speed}
      useFrameInterpolation={false}
      renderConfig={RENDER_CONFIGS[isLooping ? 'loop' : 'once']}
      dotLottieRefCallback={setPlayer}
    />
  );
}
