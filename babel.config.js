module.exports = {
  presets: ['babel-preset-expo'],
  // Embeds the generated .sql migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Jest runs CommonJS, which has no native import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
