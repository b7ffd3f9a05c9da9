// A browser's recorder outlives its component, so expo-audio loads only with the editor.
export { Fragment as TranscriberProvider } from 'react';
