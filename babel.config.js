module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Bundles the migration files of drizzle-kit as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
