import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { createThread } from '../../../dev/testing/communityFixtures';
import { createPlace, createSession } from '../../../dev/testing/factories';
import { measureScreen } from '../../../dev/testing/measureScreen';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { CommentsScreen } from './CommentsScreen';

const place = createPlace();

function RoutedCommentsScreen() {
  const route = { key: 'comments', name: 'Comments', params: { placeId: place.id } } as const;
  return <CommentsScreen route={route} navigation={useNavigation()} />;
}

async function measureComments(interact?: () => void): Promise<void> {
  const api = await startTestApi();
  const items = Array.from({ length: 10 }, (_, index) => createThread(`Room ${index}.`));
  api.places.set(place.id, place);
  api.overrides.get(
    '/places/:id/comments',
    (_request, response) => void response.json({ items, nextCursor: null }),
  );
  await measureScreen(<RoutedCommentsScreen />, {
    api,
    session: createSession(),
    loadedContent: { text: 'Room 0.' },
    interact,
  });
}

test('Comments: open', () => measureComments());

test('Comments: open and type 20 characters', () =>
  measureComments(() => {
    for (let length = 1; length <= 20; length++) {
      fireEvent.changeText(screen.getByLabelText('Add a comment'), 'a'.repeat(length));
    }
  }));
