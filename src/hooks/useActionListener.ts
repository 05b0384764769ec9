import { type Action, addListener, type Dispatch, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

/** The listener middleware answers `addListener` with the function that removes the listener. */
type ListenerDispatch = ((action: Action<typeof addListener.type>) => UnsubscribeListener) & Dispatch;

/** Calls `listener` for each action of `actionCreator` while the component is mounted. */
export function useActionListener<Matched extends Action>(
  actionCreator: { match(action: unknown): action is Matched },
  listener: (action: Matched) => void,
): void {
  const dispatch = useDispatch<ListenerDispatch>();
  const handleAction = useEffectEvent(listener);
  useEffect(
    () => dispatch(addListener({ matcher: actionCreator.match, effect: action => handleAction(action) })),
    [actionCreator, dispatch],
  );
}
