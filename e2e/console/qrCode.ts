import jsQR from "jsqr"
import { PNG } from "pngjs"

/** Decodes the QR code inside `scope` from its pixels, as a camera does. */
export async function decodeQrCode(scope) {
  const screenshot = await scope
    .getByRole("img", { name: "QR code" })
    .screenshot()
  const { data, width, height } = PNG.sync.read(screenshot)
  return jsQR(new Uint8ClampedArray(data), width, height)?.data
}
