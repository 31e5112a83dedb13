import './polyfills.mjs';
export * from './pdf.min.mjs';
