/** Points expo-camera's decoder at our own copy. Left alone, it would fetch one from a public CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
}

const locateFile = (file: string) => `/generated/${file}`;
