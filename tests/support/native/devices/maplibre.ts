// Draws nothing. Each source is a view `map-source-<id>` with its GeoJSON and style layers.
// `mapRig` lists the camera's moves, and says whether a style URL loads.
jest.mock('@maplibre/maplibre-react-native', () => {
  const React = require('react');
  const { View } = require('react-native');
  const { positionsOf } = require('../../../../domain');

  // A flat world at about a metre to the pixel, whatever the camera does.
  const pixelOf = ([lng, lat]) => [lng * 1e5, lat * 1e5];
  const mapRig = { pixelOf, stops: [], styleLoads: true, bounds: [8.53, 47.37, 8.55, 47.385] };
  const Sources = React.createContext(null);

  function featuresIn(sources, [[left, top], [right, bottom]], { layers }) {
    const inside = ([x, y]) => x >= left && x <= right && y >= top && y <= bottom;
    return [...sources.values()]
      .filter((source) => source.layers.some(({ id }) => layers.includes(id)))
      .flatMap(({ data }) => data.features)
      .filter(({ geometry }) => positionsOf(geometry).map(pixelOf).some(inside));
  }

  return {
    mapRig,
    OfflineManager: require('../offlinePacks').OfflineManager,
    Map: function Map({ ref, ...props }) {
      const [sources] = React.useState(() => new global.Map());
      React.useImperativeHandle(ref, () => ({
        getBounds: async () => mapRig.bounds,
        queryRenderedFeatures: async (box, options) => featuresIn(sources, box, options),
      }));
      const load = React.useEffectEvent((style) =>
        typeof style === 'string' && !mapRig.styleLoads
          ? props.onDidFailLoadingMap()
          : props.onDidFinishLoadingStyle(),
      );
      React.useEffect(() => void load(props.mapStyle), [props.mapStyle]);
      return React.createElement(Sources, { value: sources }, React.createElement(View, props));
    },
    Camera: function Camera({ ref, initialViewState }) {
      React.useState(() => mapRig.stops.push(initialViewState));
      React.useImperativeHandle(ref, () => ({ setStop: async (stop) => void mapRig.stops.push(stop) }));
      return null;
    },
    GeoJSONSource: function GeoJSONSource({ id, data, children }) {
      const sources = React.useContext(Sources);
      const layers = children.map(({ props }) => props);
      React.useEffect(() => {
        sources.set(id, { data, layers });
        return () => void sources.delete(id);
      });
      return React.createElement(View, { testID: `map-source-${id}`, data, layers });
    },
    Layer: () => null,
  };
});
