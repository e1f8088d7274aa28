const { AndroidConfig, withAndroidColors, withAndroidStyles } = require('expo/config-plugins');

const COLOR = 'windowBackground';

/** Expo's Android template follows dark mode, which the app does not, and starts on a placeholder picture. */
module.exports = (config, { color }) => {
  const coloured = withAndroidColors(config, (colors) => {
    colors.modResults = AndroidConfig.Colors.assignColorValue(colors.modResults, {
      name: COLOR,
      value: color,
    });
    return colors;
  });
  return withAndroidStyles(coloured, (styles) => {
    for (const style of styles.modResults.resources.style) {
      style.$.parent &&= style.$.parent.replace('DayNight', 'Light');
      for (const item of style.item ?? [])
        if (item.$.name === 'android:windowBackground') item._ = `@color/${COLOR}`;
    }
    return styles;
  });
};
