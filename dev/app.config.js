const { getConfig } = require('expo/config');

const { exp } = getConfig(`${__dirname}/../app`, { skipPlugins: true, isPublicConfig: true });
const { name, slug, scheme, version, userInterfaceStyle, web, extra } = exp;

// Native settings belong to the development build of app/, which loads this project's script.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  web: { ...web, favicon: '../app/assets/favicon.png' },
};
