import { DotLottie } from '@lottiefiles/dotlottie-web';
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';

/** The worker responds with the `playerId` of each animation that reaches its end. */
export type LottieCommand = { playerId: string } & (
  | { type: 'create'; canvas: OffscreenCanvas; json: string; isLooping: boolean }
  | { type: 'update'; isPlaying: boolean; speed: number }
  | { type: 'destroy' }
);

// The default URL is a CDN.
DotLottie.setWasmUrl(wasmUrl);

/** Each promise resolves once its player has loaded, before which the player ignores commands. */
const players = new Map<string, Promise<DotLottie>>();

function loadPlayer({ playerId, canvas, json, isLooping }: LottieCommand & { type: 'create' }) {
  const player = new DotLottie({
    canvas,
    data: json,
    loop: isLooping,
    useFrameInterpolation: false,
  });
  player.addEventListener('complete', () => postMessage(playerId));
  return new Promise<DotLottie>((resolve) =>
    player.addEventListener('load', () => resolve(player)),
  );
}

async function executeCommand(command: LottieCommand): Promise<void> {
  if (command.type === 'create') return void players.set(command.playerId, loadPlayer(command));
  const player = await players.get(command.playerId);
  if (command.type === 'destroy') {
    players.delete(command.playerId);
    return player?.destroy();
  }
  player?.setSpeed(command.speed);
  if (command.isPlaying) player?.play();
  else player?.pause();
}

addEventListener('message', ({ data }: MessageEvent<LottieCommand>) => void executeCommand(data));
