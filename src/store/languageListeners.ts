import { isAnyOf } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { api } from '../api/generatedApi';
import { i18n } from '../i18n/i18n';
import { signedIn, userRefreshed } from './actions';
import { deviceLocaleRead } from './deviceSlice';
import { selectLanguage } from './selectLanguage';
import { selectUser } from './sessionSlice';
import { languageChosen } from './settingsSlice';
import type { StartAppListening } from './types';

export function registerLanguageListeners(startListening: StartAppListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect: (_action, { dispatch, extra }) => {
      dispatch(deviceLocaleRead(extra.services.systemPreferences.getLocale()));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      deviceLocaleRead.match(action) || selectLanguage(state) !== selectLanguage(previousState),
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });

  // The server writes mail and push in the account's language. A failed update is repeated on the next refresh.
  startListening({
    matcher: isAnyOf(languageChosen, signedIn, userRefreshed),
    effect: (_action, { dispatch, getState }) => {
      const user = selectUser(getState());
      const language = selectLanguage(getState());
      if (user && user.language !== language) {
        dispatch(api.endpoints.updateMe.initiate({ userChanges: { language } }, { track: false }));
      }
    },
  });
}
