/**
 * Compiling and loading libraries dominates the run time, so a module loads at its first use.
 * The NativeWind and Reanimated plugins are omitted: one is inactive under Jest, the other mocked.
 */
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true, reanimated: false }]],
};
