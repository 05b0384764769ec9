import { CommonActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/routes';
import { renderRoot } from './renderWithProviders';
import type { StoreOptions, TestApp } from './startStore';

/** Renders the whole app, past onboarding unless `settings.isOnboarded` is `false`. */
export function renderApp(options: StoreOptions = {}): Promise<TestApp> {
  return renderRoot(app => <App {...app} />, options);
}

export function navigateTo<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): void {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}
