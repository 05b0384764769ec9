export type AppLink =
  | { type: 'place'; placeId: string }
  | { type: 'tour'; code: string }
  | { type: 'invite'; inviteCode: string };

// The system delivers only links of the app's own host, so the host is not compared.
const LINK_PATTERN = /^https?:\/\/[^/]+\/([pti])\/([\w-]+)\/?(?:[?#]|$)/;

/** Returns `null` for a URL that is not a place, tour or invite link. */
export function parseLink(url: string): AppLink | null {
  const [, prefix, value] = LINK_PATTERN.exec(url) ?? [];
  switch (prefix) {
    case 'p':
      return { type: 'place', placeId: value };
    case 't':
      return { type: 'tour', code: value.toUpperCase() };
    case 'i':
      return { type: 'invite', inviteCode: value };
    default:
      return null;
  }
}
