import { buildSquareRing } from '../../../test/support/place-builders.js';
import { locateArea, type Ring } from './locate-area.js';

const CENTER = { lat: 0, lng: 0 };

describe('locateArea', () => {
  it('measures the radius to the farthest vertex', () => {
    const { radiusMeters } = locateArea([[buildSquareRing(CENTER, 0.001)]]);

    expect(radiusMeters).toBeCloseTo(157, 0);
  });

  it('avoids a hole at the centre', () => {
    const { lat, lng } = locateArea([[buildSquareRing(CENTER, 0.01), buildSquareRing(CENTER, 0.008)]]);

    expect(Math.max(Math.abs(lat), Math.abs(lng))).toBeCloseTo(0.009, 3);
  });

  it('stays inside a narrow L whose centroid is outside it', () => {
    // prettier-ignore
    const ring: Ring = [[0, 0], [0.01, 0], [0.01, 0.0001], [0.0001, 0.0001], [0.0001, 0.01], [0, 0.01], [0, 0]];

    const { lat, lng } = locateArea([[ring]]);

    expect(Math.min(lat, lng)).toBeCloseTo(0.00005, 4);
  });

  it('uses the largest polygon of several', () => {
    const location = locateArea([[buildSquareRing(CENTER, 0.001)], [buildSquareRing({ lat: 0, lng: 1 }, 0.002)]]);

    expect(location.lng).toBeCloseTo(1);
  });

  it('returns the only vertex of a polygon without extent', () => {
    const location = locateArea([[buildSquareRing({ lat: 10, lng: 20 }, 0)]]);

    expect(location).toEqual({ lat: 10, lng: 20, radiusMeters: 0 });
  });
});
