export interface TimerRequest {
  id: number;
  delayMs: number;
}

onmessage = ({ data }: MessageEvent<TimerRequest>) => {
  setTimeout(() => postMessage(data.id), data.delayMs);
};
