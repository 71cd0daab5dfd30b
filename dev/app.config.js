const { expo } = require('../app.json');

module.exports = {
  name: 'Plimsoll (sample data)',
  slug: 'plimsoll-sample',
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: expo.ios,
  platforms: ['ios', 'android', 'web'],
};
