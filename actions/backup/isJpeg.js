const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function isJpeg(bytes) {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}
