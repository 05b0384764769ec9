// Phrases that suggest advice on getting inside. A match only prompts the author and a reviewer to look,
// so a false positive is cheap. Each phrase matches from the start of a word.
const PHRASES_BY_LANGUAGE = {
  en: [
    '(hole|gap|opening) in the (\\p{L}+ )?(fence|wall|gate)',
    '(climb|hop|jump|crawl|squeeze)(ed|ing)? (over|through|under|in)(?!\\p{L})',
    '(get|got|getting|sneak|snuck|break|enter)(ing)? (in |inside |into \\p{L}+ \\p{L}+ )?(through|via|by the)(?!\\p{L})',
    '(you can|how to|easy to|to) (get|sneak|break) in(side)?(?!\\p{L})',
    '(easy|easiest|best|only) way in(?!\\p{L})',
    '(door|gate|window|hatch) is (always |usually )?(open|unlocked)',
    '(avoid|dodge) (the )?(guards?|security|cameras?)',
    '(bolt ?cutters?|crowbar|pick the lock|entry point)',
  ],
  de: [
    '(loch|lücke) im zaun',
    '(über|unter) den zaun',
    '(kommt|kommst) (man |du )?(\\p{L}+ ){0,4}(rein|hinein)(?!\\p{L})',
    '(reinklettern|reinkommen|einstieg|bolzenschneider|brecheisen)',
  ],
  fr: [
    'trou dans l[ea] (grillage|clôture|mur)',
    '(entrer|entrez|passez) par(?!\\p{L})',
    '(escalader|escaladez|pied-de-biche|éviter le gardien)',
  ],
  es: [
    '(agujero|hueco) en la (valla|cerca|pared)',
    '(se entra|entrar) por',
    '(salta|saltar|saltando) la valla',
    'colarse',
  ],
  it: ['buco nell?a? (rete|recinzione|muro)', '(si entra|entrare) da', 'scavalca', 'piede di porco'],
  pt: [
    'buraco n[ao] (cerca|vedação|muro)',
    '(entrar|entra-se|entre) pel[ao]',
    '(pular|saltar) [ao] (cerca|muro|vedação)',
  ],
  nl: ['gat in (het hek|de muur)', 'over het hek', '(naar )?binnen (via|door het)', '(koevoet|betonschaar)'],
  pl: ['dziur\\p{L}+ w (płocie|ogrodzeniu|siatce)', '(wejść|wejście|wchodzi się) przez', 'przeskocz'],
  cs: ['dír\\p{L}+ v plotě', 'přel[eé]z', 'dovnitř (se dostanete|oknem|přes)', 'páčidl'],
  ru: ['дыр\\p{L}+ в заборе', '(залезть|перелезть|пролезть|залаз)', 'обойти охрану', 'попасть внутрь'],
};

// Japanese has no spaces between words.
const JAPANESE_PHRASES = [
  'フェンスの(穴|隙間)',
  '(侵入|潜入)(方法|経路|口|でき)',
  'から(中に)?入れ[るま]',
  '(柵|塀|フェンス)を(乗り)?越え',
];

const wordPhrases = Object.values(PHRASES_BY_LANGUAGE).flat().join('|');

/** The source of a regular expression with the flags `iu`. openapi.json hands it to the app. */
export const ENTRY_INSTRUCTION_PATTERN = `(?<!\\p{L})(?:${wordPhrases})|${JAPANESE_PHRASES.join('|')}`;

const entryInstructionExpression = new RegExp(ENTRY_INSTRUCTION_PATTERN, 'iu');

export function hasEntryInstructions(...texts: (string | null | undefined)[]): boolean {
  return texts.some(text => entryInstructionExpression.test(text ?? ''));
}
