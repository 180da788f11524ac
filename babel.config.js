module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the SQL files of lib/db/migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
