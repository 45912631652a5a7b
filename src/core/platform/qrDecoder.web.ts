import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
// Inlined, so that it comes with the app's other chunks and is there offline. The library's default is a CDN.
import wasm from "zxing-wasm/reader/zxing_reader.wasm?url&inline";

prepareZXingModule({ overrides: { locateFile: () => wasm } });

export async function decodeQr(pixels: ImageData): Promise<string[]> {
  const found = await readBarcodes(pixels, { formats: ["QRCode"] });
  return found.map((code) => code.text);
}
