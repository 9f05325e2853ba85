/// <reference types="web-bluetooth" />
import type { PadLink, PadListener, PadProblem, PadRadio } from '../../src/services/PadRadio';
import { PAD_CHANNELS, type PadChannel, STATUS_REQUEST } from '../common/padChannels';

const SERVICES = PAD_CHANNELS.map(({ service }) => service);

/** A page may use only a device that the user has chosen since it loaded. */
let chosen: BluetoothDevice | undefined;

const isNotFound = (error: unknown): boolean => (error as Error).name === 'NotFoundError';

/** Chrome names a cancel, a missing adapter and a blocked permission alike. */
async function problemBehind(error: Error): Promise<PadProblem> {
  if (!isNotFound(error) || /disabled|denied/.test(error.message)) return 'refused';
  return (await navigator.bluetooth.getAvailability()) ? 'notFound' : 'unavailable';
}

async function subscribe(
  server: BluetoothRemoteGATTServer,
  channel: PadChannel,
  { onBytes, onLost }: PadListener,
  signal: AbortSignal,
): Promise<PadLink> {
  const service = await server.getPrimaryService(channel.service);
  const frames = await service.getCharacteristic(channel.frames);
  const requests = channel.requests ? await service.getCharacteristic(channel.requests) : null;
  await frames.startNotifications();
  const passOn = (): void => {
    if (!frames.value) return;
    const { buffer, byteOffset, byteLength } = frames.value;
    onBytes(channel.protocol, [...new Uint8Array(buffer, byteOffset, byteLength)]);
  };
  frames.addEventListener('characteristicvaluechanged', passOn, { signal });
  server.device.addEventListener('gattserverdisconnected', onLost, { signal });
  return {
    requestStatus:
      requests && (() => requests.writeValueWithoutResponse(Uint8Array.from(STATUS_REQUEST))),
  };
}

export const padRadio: PadRadio = {
  knows: ({ id }) => id === chosen?.id,

  async search({ remembered }) {
    if (!navigator.bluetooth) return 'unavailable';
    // Some pads advertise no service, so only a known name lets the chooser's list be short.
    const listed = remembered?.name
      ? { filters: [{ name: remembered.name }, ...SERVICES.map(uuid => ({ services: [uuid] }))] }
      : { acceptAllDevices: true };
    try {
      chosen = await navigator.bluetooth.requestDevice({ ...listed, optionalServices: SERVICES });
      return { id: chosen.id, name: chosen.name ?? '' };
    } catch (error) {
      return problemBehind(error as Error);
    }
  },

  async connect(id, listener, signal) {
    const server = chosen?.id === id && chosen.gatt;
    if (!server) return 'unreachable';
    signal.addEventListener('abort', () => server.disconnect());
    await server.connect();
    // An attempt can still succeed after it was called off.
    if (signal.aborted) server.disconnect();
    for (const channel of PAD_CHANNELS) {
      try {
        return await subscribe(server, channel, listener, signal);
      } catch (error) {
        if (!isNotFound(error)) throw error;
      }
    }
    return 'unsupported';
  },
};
