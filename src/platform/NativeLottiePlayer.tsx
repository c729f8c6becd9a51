import LottieView from 'lottie-react-native';
import { useEffect, useRef } from 'react';
import { layout } from '../ui/layout';
import type { LottiePlayerProps } from '../ui/PlatformViews';

export function NativeLottiePlayer({
  source,
  isPlaying,
  isLooping,
  speed,
  onFinish,
}: LottiePlayerProps) {
  const lottieRef = useRef<LottieView>(null);

  // speed is a dependency, because changing it restarts a paused animation on iOS.
  useEffect(() => {
    if (!isLooping) return;
    if (isPlaying) lottieRef.current?.resume();
    else lottieRef.current?.pause();
  }, [isLooping, isPlaying, speed]);

  return (
    <LottieView
      ref={lottieRef}
      source={source}
      autoPlay={isPlaying}
      loop={isLooping}
      speed={speed}
      onAnimationFinish={(isCancelled) => !isCancelled && onFinish()}
      style={layout.fill}
    />
  );
}
