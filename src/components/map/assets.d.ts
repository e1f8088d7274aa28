declare module 'maplibre-gl/dist/maplibre-gl.css';

declare module '*/mapbox/logo.png' {
  const asset: number;
  export default asset;
}
