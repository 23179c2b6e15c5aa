export const openAudioContext = (): AudioContext => new AudioContext();
