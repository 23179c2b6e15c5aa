/** Sounds every call, so the output that the user picks for one holds for the next. */
export const player = Object.assign(new Audio(), { autoplay: true });

/** None in a browser that does not let a page choose. */
export async function listOutputs(): Promise<MediaDeviceInfo[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(
    ({ kind, label }) => kind === 'audiooutput' && label && 'setSinkId' in player,
  );
}
