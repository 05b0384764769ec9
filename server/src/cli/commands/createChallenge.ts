import { Command } from 'commander';
import { z } from 'zod';
import { challengeInputSchema } from '../../modules/challenges/challenges.schemas.js';
import { createChallenge } from '../../modules/challenges/challenges.service.js';
import { parseTimestampArgument, runWithDatabase } from '../commandSupport.js';

interface ChallengeOptions {
  title: string[];
  places: string[];
  xp: string;
  until: string;
}

function parseTitle(argument: string): [language: string, text: string] {
  const [, language = 'en', text = argument] = argument.match(/^([a-z]{2})=(.*)$/s) ?? [];
  return [language, text];
}

export function createChallengeCommand(): Command {
  return new Command('create-challenge')
    .description('start a challenge that members complete with an approved photo of each place')
    .requiredOption('--title <text...>', 'the English title, then translations such as "de=Winterlicht"')
    .requiredOption('--places <id...>', 'the ids of up to 20 approved places')
    .requiredOption('--xp <amount>', 'the reward')
    .requiredOption('--until <date>', 'an ISO date (00:00 UTC) or timestamp', parseTimestampArgument)
    .action(async (options: ChallengeOptions) => {
      const input = challengeInputSchema.safeParse({
        title: Object.fromEntries(options.title.map(parseTitle)),
        targetPlaceIds: options.places,
        xpReward: Number(options.xp),
        endsAt: options.until,
      });
      if (!input.success) {
        throw new Error(z.prettifyError(input.error));
      }
      console.log(
        `Created challenge ${await runWithDatabase(database => createChallenge(database, input.data))}`,
      );
    });
}
