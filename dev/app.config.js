const createProductionConfig = require('../app.config');

/** @type {typeof createProductionConfig} */
module.exports = (context) => ({
  ...createProductionConfig(context),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
});
