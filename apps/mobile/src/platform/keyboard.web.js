export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView } from 'react-native';

// A browser makes room for its own keyboard.
export const useKeyboardHeight = () => 0;
