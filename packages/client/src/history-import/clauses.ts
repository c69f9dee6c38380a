/** What a description says became of the things that a clause names. */
export type Outcome = 'done' | 'lookedAt' | 'notDone';

export interface Clause {
  words: string;
  outcome: Outcome;
}

const NOT_DONE = /\b(declin\w+|recommend\w*|defer\w*|quote\w*|estimate\w*|needs?|needed|due|next|not|no|skip\w*)\b/;
const LOOKED_AT =
  /\b(check\w*|inspect\w*|test\w*|top(ped)? ?(up|off)|added|leak\w*|level|sensor|light|jump\w*|reset|diagnos\w*)\b/;
const DONE = /\b(chang|replac|flush|rotat|install|new\b)/;
const WAS_DONE = /\b(changed|replaced|flushed|rotated|installed)\b/;

/** "Customer declined…", "Top off…": the verb comes first, and speaks for the list after it too. */
const LEADING_VERB =
  /^((customer|dealer|shop|tech\w*|also) )?(declin|recommend|defer|quote|estimate|needs?\b|due\b|next\b|skip|check|inspect(ed)?\b|test|top(ped)? ?(up|off)|added)/;
/** "Oil and coolant checked": the verb comes last, and speaks for the list before it too. */
const TRAILING_VERB =
  /\b(declined|recommended|deferred|skipped|quoted|needed|due|checked|inspected|tested|topped (up|off))$/;
/** "Coolant flush - declined". */
const VERDICT_ALONE = /^(customer )?(declined|deferred|recommended|skipped|quoted|not done|needed)( by \w+)?$/;

const BESIDE_THE_POINT = /\bno (charge|cost)\b|\bn\/c\b|\(next\b[^)]{0,80}\)/g;
const SENTENCE_END = /[;\n]|\.\s/;
const CLAUSE_END = /\bw\/|[,+&()]|\s-\s|(?<!\ba)\/|\b(?:and|with|plus|but)\b/;

function outcomeOf(words: string): Outcome {
  if (NOT_DONE.test(words)) return 'notDone';
  return LOOKED_AT.test(words) ? 'lookedAt' : 'done';
}

function readSentence(sentence: string): Clause[] {
  const parts = sentence.split(CLAUSE_END).map((part) => part.replace(/[^\p{L}\p{N}]+/gu, ' ').trim());
  const clauses: Clause[] = [];
  let governing: Outcome = 'done';
  let verbless: Clause[] = [];
  for (const words of parts.filter(Boolean)) {
    const own = outcomeOf(words);
    const previous = clauses.at(-1);
    if (previous && VERDICT_ALONE.test(words)) {
      for (const clause of [previous, ...verbless]) clause.outcome = 'notDone';
      continue;
    }
    if (LEADING_VERB.test(words)) governing = own;
    // "Declined brake flush and coolant flush" goes on declining; "Checked belts, oil change" does not go on checking.
    else if ((governing === 'notDone' ? WAS_DONE : DONE).test(words)) governing = 'done';
    if (TRAILING_VERB.test(words)) for (const clause of verbless) clause.outcome = own;

    const clause = { words, outcome: own === 'done' || governing === 'notDone' ? governing : own };
    clauses.push(clause);
    if (clause.outcome === 'done' && !DONE.test(words)) verbless.push(clause);
    else verbless = [];
  }
  return clauses;
}

export function readClauses(text: string): Clause[] {
  const plain = text.normalize('NFKC').toLowerCase().replace(/tyre/g, 'tire').replace(BESIDE_THE_POINT, ' ');
  const spelledOut = plain.replace(
    /\b(engine|cabin) (?:and|&) (engine|cabin)( air)? filters?/g,
    '$1 air filter, $2 air filter',
  );
  return spelledOut.split(SENTENCE_END).flatMap(readSentence);
}
