declare module '*.webp' {
  /** Metro's reference to a bundled image. */
  const asset: number;
  export default asset;
}
