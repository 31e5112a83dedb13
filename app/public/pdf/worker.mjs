import './polyfills.mjs';
export * from './pdf.worker.min.mjs';
