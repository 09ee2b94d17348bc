// Where a clip lies within assets/audio/.

/** Metro lists an asset's whole folder once for each asset, so one folder of thousands takes minutes to bundle. */
export function clipPath(audioFile: string): string {
  return `${audioFile.slice(0, 3)}/${audioFile}`;
}
