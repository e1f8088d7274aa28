// Draws nothing. Each source is a view `map-source-<id>` with its GeoJSON; `cameraStops` lists the moves.
jest.mock('@maplibre/maplibre-react-native', () => {
  const React = require('react');
  const { View } = require('react-native');
  const cameraStops = [];
  return {
    cameraStops,
    Map: function Map({ onDidFinishLoadingStyle, ...props }) {
      React.useEffect(() => onDidFinishLoadingStyle(), [onDidFinishLoadingStyle]);
      return React.createElement(View, props);
    },
    Camera: function Camera({ ref }) {
      React.useImperativeHandle(ref, () => ({ setStop: async (stop) => void cameraStops.push(stop) }));
      return null;
    },
    GeoJSONSource: ({ id, data, onPress }) =>
      React.createElement(View, { testID: `map-source-${id}`, data: JSON.parse(data), onPress }),
    Layer: () => null,
  };
});
