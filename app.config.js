module.exports = {
  name: 'Rindbook',
  slug: 'rindbook',
  scheme: 'rindbook',
  version: '1.0.0',
  plugins: [['expo-router', { sitemap: false }]],
};
