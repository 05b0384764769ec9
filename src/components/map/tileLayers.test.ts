import { createTileLayer, getStandardLayers, MAX_ZOOM } from './tileLayers';

describe('tile layers', () => {
  it('stops a layer 8 levels above its native zoom', () => {
    expect(createTileLayer('bundled', { type: 'directory', directory: 'tiles' }, 0, 5).maxZoom).toBe(13);
  });

  it('keeps a lower server layer under the detail layer at the highest zoom', () => {
    const layers = getStandardLayers('https://api.test', 'dark');

    expect(layers).toMatchObject([
      { maxNativeZoom: 10, maxZoom: MAX_ZOOM },
      { maxNativeZoom: MAX_ZOOM, maxZoom: MAX_ZOOM },
    ]);
  });
});
