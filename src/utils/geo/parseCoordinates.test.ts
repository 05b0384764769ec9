import { formatCoordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    ['52.52, 13.405', 52.52, 13.405],
    ['52.52,13.405', 52.52, 13.405],
    ['(52.52 13.405)', 52.52, 13.405],
    ['52,5200, 13,4050', 52.52, 13.405],
    ['52,5200,13,4050', 52.52, 13.405],
    ['52,52; 13,405', 52.52, 13.405],
    ['52,13', 52, 13],
    ['N 51 28.674 W 0 0.090', 51.4779, -0.0015],
    ['52 30 00 N 13 24 00 E', 52.5, 13.4],
    ['52°30′00″N, 13°24′00″E', 52.5, 13.4],
    ['33°51\'36"s 151°12\'36"e', -33.86, 151.21],
    ['13.4E 52.5N', 52.5, 13.4],
    ['−33.86, −70.5', -33.86, -70.5],
    ['-0 30, -0 15', -0.5, -0.25],
    ['geo:52.52,13.405?z=12', 52.52, 13.405],
    ['https://maps.example/place/@52.52,13.405,17z', 52.52, 13.405],
  ])('reads %s', (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({ status: 'valid', coordinates: { lat, lng } });
  });

  it.each(['91, 10', '10, -181', '52 61 00 N 13 24 00 E'])('reports %s as out of range', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'outOfRange' });
  });

  it.each(['', 'Halvorn', '52.52', 'Bunker 12 13', '52 N 13 N', '52,5,13', '1, 2, 3', 'NEWS'])(
    'does not recognize "%s"',
    text => {
      expect(parseCoordinates(text)).toEqual({ status: 'unrecognized' });
    },
  );

  it('reads the output of formatCoordinates', () => {
    const coordinates = { lat: -33.86785, lng: 151.20732 };

    expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({ status: 'valid', coordinates });
  });
});
