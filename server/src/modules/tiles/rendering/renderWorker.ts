import { workerData } from 'piscina';
import sharp from 'sharp';
import { createTileRenderer } from './tileRenderer.js';

// No operation repeats, so the operation cache would only retain memory.
sharp.cache(false);

export default createTileRenderer(workerData);
