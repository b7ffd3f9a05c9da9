declare module '*.wav' {
  /** Metro's asset id on a phone, and a URL on the web. */
  const asset: number | string;
  export default asset;
}
