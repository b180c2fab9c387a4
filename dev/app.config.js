// The development build is built from app/, and loads this project's bundle by the same slug.
const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '../app'), { skipPlugins: true });
const { name, slug, version, platforms, userInterfaceStyle, extra } = exp;

module.exports = { name, slug, version, platforms, userInterfaceStyle, extra };
