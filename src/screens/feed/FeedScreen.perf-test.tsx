import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFeedItem } from '../../../dev/testing/communityFixtures';
import { createSession } from '../../../dev/testing/factories';
import { measureScreen } from '../../../dev/testing/measureScreen';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { FeedScreen } from './FeedScreen';

async function measureFeed(interact?: () => Promise<void>): Promise<void> {
  const api = await startTestApi();
  const items = Array.from({ length: 30 }, (_, index) => createFeedItem(`Room ${index}.`));
  api.overrides.get('/feed', (_request, response) => void response.json({ items, nextCursor: null }));
  await measureScreen(<FeedScreen />, {
    api,
    session: createSession(),
    loadedContent: { text: 'Room 0.' },
    interact,
  });
}

test('Feed: open', () => measureFeed());

test('Feed: open and pull to refresh', () =>
  measureFeed(() => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())));
