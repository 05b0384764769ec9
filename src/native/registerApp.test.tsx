import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { registerApp } from './registerApp';

jest.mock('../../App', () => ({ App: jest.fn(() => null) }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

it('keeps the store when the root component mounts again', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(createFakeServices());
  const Root = registerComponent.mock.calls[0][1]();
  render(<Root />);
  screen.unmount();

  render(<Root />);

  const [firstStore, secondStore] = jest.mocked(App).mock.calls.map(([props]) => props.store);
  expect(secondStore).toBe(firstStore);
});
