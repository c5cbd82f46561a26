export { exportForBrowser as default } from '../support/exportBundles.js';
