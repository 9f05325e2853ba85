const TICK_MS = 250;

setInterval(() => postMessage('tick'), TICK_MS);

export {};
