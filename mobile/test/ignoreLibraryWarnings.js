/** Calls inside this library cause these warnings. The same warning from other code is printed. */
const LIBRARY_DIRECTORY = 'react-native-draggable-flatlist';
const IGNORED_MESSAGE_PREFIXES = [
  '[Reanimated] Dependencies should only be used on the web',
  'InteractionManager has been deprecated',
  'Your app (or one of its dependencies) is using an outdated JSX transform',
];

const printWarning = console.warn;

console.warn = (message, ...args) => {
  const isIgnored =
    IGNORED_MESSAGE_PREFIXES.some(prefix => String(message).startsWith(prefix)) &&
    new Error().stack.includes(LIBRARY_DIRECTORY);
  if (!isIgnored) {
    printWarning(message, ...args);
  }
};
