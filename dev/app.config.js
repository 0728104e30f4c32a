module.exports = {
  ...require('../app.config'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
