import { fitCamera, getCameraBbox, getScreenOffset } from './camera';

const size = { width: 390, height: 700 };

describe('fitCamera', () => {
  it('fills the width of the view with a wide box', () => {
    const camera = fitCamera({ west: 10, south: 50, east: 14, north: 51 }, size, { maxZoom: 18 });

    expect(getCameraBbox(camera, size)).toMatchObject({ west: expect.closeTo(10), east: expect.closeTo(14) });
  });

  it('centres a box across the antimeridian on the Pacific', () => {
    const camera = fitCamera({ west: 172, south: -5, east: -168, north: 5 }, size, { maxZoom: 18 });

    expect(camera.lng).toBeCloseTo(-178);
  });

  it('stops at maxZoom for a single point', () => {
    expect(fitCamera({ west: 13, south: 52, east: 13, north: 52 }, size, { maxZoom: 15 }).zoom).toBe(15);
  });
});

describe('getScreenOffset', () => {
  it('takes the short way across the antimeridian', () => {
    expect(getScreenOffset({ lat: 0, lng: 135 }, { lat: 0, lng: -135 }, 0).x).toBeCloseTo(64);
  });
});
