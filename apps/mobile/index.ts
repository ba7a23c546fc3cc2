// First, so that its listener for the browser's Back comes before the router's.
import './src/device/browser-exits';
import './src/device/no-eval';
import 'expo-router/entry';
