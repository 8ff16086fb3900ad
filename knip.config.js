module.exports = {
  entry: ['index.js', 'dev/main.tsx', 'dev/metro.config.js'],
  project: ['**/*.{js,mjs,ts,tsx}'],
};
