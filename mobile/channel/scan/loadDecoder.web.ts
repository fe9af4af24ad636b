import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Starts the decoder from our own copy. Left alone, expo-camera fetches it from a CDN. */
export async function loadDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // Otherwise the failure would be cached for the next try.
    purgeZXingModule();
    throw error;
  }
}
