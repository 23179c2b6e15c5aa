import type { PacketMs } from '@goodcheck/contracts/floor';
import type { SocketKeeperOptions } from '../link/socket-keeper';
import { createSocketPair } from '../link/socket-pair';
import type { Codec } from './codec';
import { createFrameGate } from './frame-gate';
import { createMeter } from './meter';
import type { PlayerCommand } from './player';
import type { SocketReport, TransceiverCommand, TransceiverReport } from './ports';
import { createSender } from './sender';

/** Each peer is sent its own copy. For more than this many, packets are halved to spare the Wi-Fi. */
const CROWD = 8;

export interface TransceiverOptions extends Pick<SocketKeeperOptions, 'clock' | 'openSocket'> {
  codec: Codec;
  play: (command: PlayerCommand) => void;
  report: (report: TransceiverReport) => void;
}

export interface TransceiverCore {
  command: (command: TransceiverCommand) => void;
  /** Takes the microphone's samples, in blocks of any length, for as long as it is open. */
  capture: (pcm: Float32Array) => void;
  isKeyed: () => boolean;
  /** While the speaker is not running, which it is not at first, what arrives is dropped. */
  setSpeaker: (running: boolean) => void;
}

/** Joins the socket to the microphone and to a player, which may be on another thread. */
export function createTransceiver(options: TransceiverOptions): TransceiverCore {
  const { clock, codec, openSocket, report } = options;
  let speakerRunning = false;
  let metering = false;
  let peers = 0;
  let relayPace: PacketMs = 10;

  const setPace = () => sender.setPace(peers > CROWD ? 20 : relayPace);

  function play(command: PlayerCommand) {
    if (speakerRunning) options.play(command);
  }

  function onSocket(news: SocketReport) {
    if (news.type === 'down') relayPace = 10;
    else if (news.event.type === 'relay.pace') relayPace = news.event.packetMs;
    else if (news.event.type === 'floor.state') gate.floor(news.event);
    setPace();
    report(news);
  }

  const meter = createMeter((level) => report({ type: 'level', source: 'microphone', level }));
  const gate = createFrameGate(clock, play);
  const socket = createSocketPair({
    clock,
    openSocket,
    report: onSocket,
    onFrame: gate.frame,
  });
  const sender = createSender({
    clock,
    codec,
    onFrame(frame) {
      socket.sendFrame(frame);
      if (peers > 0) report({ type: 'frame', frame });
    },
    onUnkeyed(transmission) {
      socket.setOnAir(false);
      if (!metering) meter.rest();
      report({ type: 'unkeyed', transmission });
    },
  });

  return {
    command(command) {
      switch (command.type) {
        case 'key':
          sender.key(command.transmission);
          socket.setOnAir(true);
          break;
        case 'unkey':
          sender.unkey(command.drain);
          break;
        case 'mix':
          gate.mix(command);
          break;
        case 'tone':
          play(command);
          break;
        case 'meter':
          metering = command.on;
          if (!metering) meter.rest();
          break;
        case 'shareFrames':
          peers = command.peers;
          setPace();
          break;
        case 'floor':
          gate.floor(command.state);
          break;
        case 'frame':
          gate.frame(command.frame);
          break;
        default:
          socket.command(command);
      }
    },
    capture(pcm) {
      sender.capture(pcm);
      if (metering || sender.isKeyed()) meter.add(pcm);
    },
    isKeyed: sender.isKeyed,
    setSpeaker(running) {
      if (!running) play({ type: 'clear' });
      speakerRunning = running;
    },
  };
}
