import { getPresentationOptions, type StackRoute } from './getPresentationOptions';

function getPresentations(names: StackRoute['name'][]): (string | undefined)[] {
  const routes = names.map((name, index) => ({ name, key: String(index) }));
  return routes.map(route => getPresentationOptions(route, routes).presentation);
}

it('pushes the screens below an overlay', () => {
  expect(getPresentations(['Main', 'PlaceDetail', 'PhotoViewer'])).toEqual([
    undefined,
    undefined,
    'transparentModal',
  ]);
});

it('presents every screen above an overlay in the full window', () => {
  const [, , ...presentations] = getPresentations(['Main', 'PhotoViewer', 'MemberProfile', 'PlaceDetail']);

  expect(presentations).toEqual(['fullScreenModal', 'fullScreenModal']);
});

it('keeps an overlay transparent above another overlay', () => {
  expect(getPresentations(['Main', 'PhotoViewer', 'SignIn']).at(-1)).toBe('transparentModal');
});
