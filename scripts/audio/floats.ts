// Converts between numbers and the raw 32-bit floats that the audio programs read and write.

export function toFloats(bytes: Uint8Array): Float32Array {
  // A copy, because a Buffer may start at any byte of a shared pool.
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function toBytes(floats: Float32Array): Uint8Array {
  return new Uint8Array(floats.buffer, floats.byteOffset, floats.byteLength);
}
