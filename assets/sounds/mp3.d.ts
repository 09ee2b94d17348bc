// Metro gives an imported sound as the number of its asset.
declare module '*.mp3' {
  const asset: number;
  export default asset;
}
