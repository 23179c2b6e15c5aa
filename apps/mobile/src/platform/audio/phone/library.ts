/** The part of react-native-audio-api that the radio uses. */
export interface AudioLibrary {
  AudioContext: new (options: { sampleRate: number }) => Context;
  AudioRecorder: new () => Recorder;
  AudioManager: {
    checkRecordingPermissions(): Promise<string>;
    requestRecordingPermissions(): Promise<string>;
  };
}

interface Context {
  destination: object;
  createBufferQueueSource(): QueueSource;
  createBuffer(
    channels: number,
    length: number,
    sampleRate: number,
  ): { copyToChannel(pcm: Float32Array<ArrayBuffer>, channel: number): void };
  resume(): Promise<unknown>;
  close(): Promise<unknown>;
}

export interface BufferEnd {
  bufferId: string;
  isLastBufferInQueue: boolean;
}

interface QueueSource {
  onBufferEnded: ((event: BufferEnd) => void) | null | undefined;
  connect(destination: object): unknown;
  start(when: number, offset: number): void;
  enqueueBuffer(buffer: object): string;
  clearBuffers(): void;
}

export interface Recorder {
  onAudioReady(
    format: { sampleRate: number; channelCount: number; bufferLength: number },
    listener: (event: { buffer: { getChannelData(channel: number): Float32Array } }) => void,
  ): unknown;
  clearOnAudioReady(): void;
  onError(listener: () => void): void;
  clearOnError(): void;
  start(): Promise<{ status: string }>;
  stop(): Promise<unknown>;
}
