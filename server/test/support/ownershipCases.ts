const PLACE_INPUT = {
  name: 'Old Mill',
  categoryId: 'civic',
  condition: 'ruined',
  description: 'A mill that closed in 1971.',
  lat: 50,
  lng: 10,
};

/** A request whose path names the row `rowName` of `createOwnedRows`. */
function addressRow(rowName, body = undefined) {
  return rows => ({ params: { id: rows[rowName].id, placeId: rows.publicPlace.id, type: 'saved' }, body });
}

function listPhotoInputs({ upload }) {
  return [{ mediaId: upload.id, takenYear: 2020 }];
}

type OwnershipCase = [
  operationId: string,
  ownerStatus: number,
  otherStatus: number,
  createRequest: (rows) => object,
];

/**
 * Requests about the owner's rows. The owner's status shows that the request is well formed and reaches the row.
 * A pending place answers 409 to its owner where only an approved one is accepted.
 */
// prettier-ignore
export const OWNERSHIP_CASES: OwnershipCase[] = [
  ['updateMe', 200, 400, ({ upload }) => ({ body: { avatarMediaId: upload.id } })],
  ['submitPlace', 200, 400, rows => ({ body: { ...PLACE_INPUT, photos: listPhotoInputs(rows) } })],
  ['submitPhotos', 200, 400, rows => addressRow('publicPlace', { photos: listPhotoInputs(rows) })(rows)],

  ['getPlace', 200, 404, addressRow('pendingPlace')],
  ['getPlaceSummary', 200, 404, addressRow('pendingPlace')],
  ['listComments', 200, 404, addressRow('pendingPlace')],
  ['editPlace', 200, 404, addressRow('pendingPlace', { version: 1, name: 'Old Mill' })],
  ['ratePlace', 409, 404, addressRow('pendingPlace', { stars: 1 })],
  ['setPlaceMark', 409, 404, addressRow('pendingPlace', { isMarked: true })],
  ['submitUpdate', 409, 404, addressRow('pendingPlace', { changes: { condition: 'ruined' } })],
  ['submitPhotos', 409, 404, rows => addressRow('pendingPlace', { photos: listPhotoInputs(rows) })(rows)],
  ['createComment', 409, 404, ({ pendingPlace }) => ({ body: { placeId: pendingPlace.id, body: 'Hello' } })],
  ['submitReport', 409, 404, ({ pendingPlace }) => ({ body: { targetType: 'place', targetId: pendingPlace.id, reason: 'spam' } })],
  ['getTranslation', 200, 404, ({ pendingPlace }) => ({ query: { sourceId: pendingPlace.id, targetLang: 'en' } })],

  ['withdrawSubmission', 204, 404, addressRow('pendingPlace')],
  ['withdrawSubmission', 204, 404, addressRow('pendingPhotos')],
  ['withdrawSubmission', 204, 404, addressRow('pendingUpdate')],

  ['deleteComment', 204, 404, addressRow('comment')],

  ['getNotification', 200, 404, addressRow('notification')],
  ['readNotification', 204, 404, addressRow('notification')],
  ['dismissNotification', 204, 404, addressRow('notification')],

  ['getTour', 200, 404, addressRow('tour')],
  ['exportTour', 200, 404, addressRow('tour')],
  ['leaveTour', 409, 404, addressRow('tour')],
  ['deleteTour', 204, 404, addressRow('tour')],
  ['changeTour', 200, 404, addressRow('tour', { title: 'New title' })],
  ['regenerateTourCode', 200, 404, addressRow('tour')],
  ['removeTourPlace', 200, 404, addressRow('tour')],
  ['reorderTour', 200, 404, addressRow('tour', { placeIds: [] })],
  ['addTourPlace', 200, 404, rows => addressRow('tour', { placeId: rows.publicPlace.id })(rows)],
];

/** The operations that take an id and refuse no other member, by the reason. */
export const UNRESTRICTED_OPERATION_IDS = {
  'Shows only public rows': [
    'getMemberProfile',
    'listMemberPlaces',
    'listMemberPhotos',
    'listReplies',
    'getPlaceLandingPage',
  ],
  'Omits the rows that the caller may not see': ['listSubmissions', 'listTranslations'],
  'The ids only exclude places': ['queryMap', 'listMapPlaces', 'getYearHistogram'],
  "Changes only the caller's own rows": ['blockMember', 'unblockMember'],
  'The unguessable key is the permission': ['getMediaFile'],
  'Does not look the code up': ['getTourLandingPage', 'getInviteLandingPage'],
};
