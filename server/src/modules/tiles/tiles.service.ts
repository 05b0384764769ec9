import type { Context } from '../../context.js';
import { createFieldError } from '../../http/apiError.js';
import { isValidAnonymousProToken } from '../auth/anonymousProToken.js';
import type { TileRequest } from './tileCoordinates.js';

export async function getTileImage(
  context: Context,
  tile: TileRequest,
  clientAddress: string,
  token = '',
): Promise<Buffer> {
  if (tile.style === 'satellite' && !isValidAnonymousProToken(context.config.TOKEN_SECRET, token)) {
    throw createFieldError(
      'token',
      'must be a valid anonymousProToken for the satellite style',
      'pro_required',
    );
  }
  return context.tiles.loadTile(tile, clientAddress);
}
