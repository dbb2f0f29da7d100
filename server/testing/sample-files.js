export * from '../samples/files.js';
