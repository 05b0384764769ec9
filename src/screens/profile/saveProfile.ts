import { api, type UserChanges } from '../../api/generatedApi';
import type { LocalPhoto } from '../../offline/photos/photo';
import { uploadPhoto } from '../../offline/photos/uploadPhoto';
import type { AppThunk } from '../../store/types';

export type AvatarChange = LocalPhoto | 'unchanged' | 'removed';

export interface ProfileValues {
  displayName: string;
  avatar: AvatarChange;
}

/** Rejects with an `ApiError` or a file error. */
export function saveProfile({ displayName, avatar }: ProfileValues): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const userChanges: UserChanges = { displayName };
    if (avatar === 'removed') {
      userChanges.avatarMediaId = null;
    } else if (avatar !== 'unchanged') {
      const { data, error } = await dispatch(uploadPhoto(avatar, { idempotencyKey: services.createUuid() }));
      if (error) {
        throw error;
      }
      userChanges.avatarMediaId = data.id;
    }
    await dispatch(api.endpoints.updateMe.initiate({ userChanges }, { track: false })).unwrap();
    dispatch(api.util.invalidateTags(['Achievements', 'Comments', 'Feed', 'Member', 'Place', 'Tour']));
  };
}
