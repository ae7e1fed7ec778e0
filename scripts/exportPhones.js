// Bundles the app for both phones, which catches imports that only the web accepts.
import { exportApp } from './expo.js';

process.exit(exportApp(['android', 'ios'], 'dist-phones'));
