import type { Context } from '../../context.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { hashToken } from '../../utils/tokens.js';
import { hasAnonymousProPrefix, isValidAnonymousProToken } from './anonymousProToken.js';
import { findSessionMember } from './auth.repository.js';
import { VISITOR, type Access, type Member, type Viewer, type ViewerByAccess } from './viewer.js';

type Authorizer<Result> = (context: Context, token?: string) => Promise<Result>;

const authorizeMember: Authorizer<Member> = async (context, token) => {
  const member = token && (await findSessionMember(context.database, hashToken(token)));
  if (!member) {
    throw new ApiError('unauthorized', 'The session token is missing or revoked');
  }
  return member;
};

const authorizeContributor: Authorizer<Member> = async (context, token) => {
  const member = await authorizeMember(context, token);
  if (member.isSuspended) {
    throw createFieldError('account', 'is suspended', 'forbidden');
  }
  if (!member.hasAcceptedTerms) {
    throw createFieldError('termsAccepted', 'must be true before posting', 'forbidden');
  }
  return member;
};

const authorizeReviewer: Authorizer<Member> = async (context, token) => {
  const member = await authorizeMember(context, token);
  if (!member.isReviewer || member.isSuspended) {
    throw new ApiError('forbidden', 'This route requires an active account with the reviewer role');
  }
  return member;
};

const authorizePublic: Authorizer<Viewer> = async (context, token) =>
  token ? authorizeMember(context, token) : VISITOR;

const authorizeAnonymous: Authorizer<Viewer> = async (context, token) => {
  if (!token || !hasAnonymousProPrefix(token)) {
    const { hasFullAccess } = await authorizePublic(context, token);
    return { ...VISITOR, hasFullAccess };
  }
  if (!isValidAnonymousProToken(context.config.TOKEN_SECRET, token)) {
    throw new ApiError('unauthorized', 'anonymousProToken is invalid or expired');
  }
  return { ...VISITOR, hasFullAccess: true };
};

const authorizers: { [Key in Access]: Authorizer<ViewerByAccess[Key]> } = {
  public: authorizePublic,
  anonymous: authorizeAnonymous,
  member: authorizeMember,
  contributor: authorizeContributor,
  reviewer: authorizeReviewer,
};

export function authorizeViewer<RouteAccess extends Access>(
  context: Context,
  access: RouteAccess,
  bearerToken?: string,
): Promise<ViewerByAccess[RouteAccess]> {
  return authorizers[access](context, bearerToken);
}
