import { create as createQrCode } from 'qrcode';

const FRAME_SIZE_PX = 480;
const MODULE_SIZE_PX = 6;
const LUMA = { black: 16, grey: 70, white: 235 };
const NEUTRAL_CHROMA = 128;

function drawQrCode(lumaPlane: Buffer, text: string): void {
  const { modules } = createQrCode(text);
  const offsetPx = Math.floor((FRAME_SIZE_PX - modules.size * MODULE_SIZE_PX) / 2);
  lumaPlane.fill(LUMA.white);
  for (let y = 0; y < modules.size * MODULE_SIZE_PX; y++) {
    for (let x = 0; x < modules.size * MODULE_SIZE_PX; x++) {
      if (!modules.get(Math.floor(y / MODULE_SIZE_PX), Math.floor(x / MODULE_SIZE_PX))) continue;
      lumaPlane[(offsetPx + y) * FRAME_SIZE_PX + offsetPx + x] = LUMA.black;
    }
  }
}

/** A one-frame Y4M video of the QR code of `qrText`, or of a grey surface. */
export function createCameraVideo(qrText?: string): Buffer {
  const lumaPlane = Buffer.alloc(FRAME_SIZE_PX ** 2, LUMA.grey);
  if (qrText) drawQrCode(lumaPlane, qrText);
  const header = `YUV4MPEG2 W${FRAME_SIZE_PX} H${FRAME_SIZE_PX} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), lumaPlane, Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA)]);
}
