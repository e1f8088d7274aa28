declare module '*/mapbox/logo.png' {
  const asset: number;
  export default asset;
}
