// Weakens each guard in the rules in turn, and checks that a case notices.
import {Advice, command} from '../../dev/tools/command';
import {cases} from './cases';
import {loadRules, RULES, whoGetsThrough} from './harness';

// Every function that the rules define is taken for a guard, except those that fetch or only check a format.
const NOT_GUARDS =
  /^(seats|incoming|team|call|conversation|conversationAt|itsEnvelope|revisionOf|seatToWriteFrom|startOf|keeps|is(Text|Whole|Day|Today|Sealed|Score))$/;
const guards = [...RULES.matchAll(/function (\w+)/g)]
  .map(([, name]) => name)
  .filter(name => !NOT_GUARDS.test(name));

const ARGUMENTS = String.raw`\((?:[^()]|\((?:[^()]|\([^()]*\))*\))*\)`;
const guardCalls = new RegExp(
  String.raw`(?<!function )\b(?:(?:${guards.join('|')})${ARGUMENTS}|keeps\('(?:teamId|therapistId|instance)'\))`,
  'g',
);
const comparisons =
  /(?<=&& |return )[^\n&;?]*(?:request\.auth\.uid|memberIds|[uU]serId|loggedBy|[eE]poch|seats\(\)|discipline ==)[^\n&;?]*(?=;|\n\s+&&)/g;

function mutants() {
  const found = [
    ...RULES.matchAll(guardCalls),
    ...[...RULES.matchAll(comparisons)].filter(([text]) => / (==|>=|in) /.test(text)),
  ];
  return found.map(({0: text, index}) => ({
    place: `line ${RULES.slice(0, index).split('\n').length}: ${text.replace(/\s+/g, ' ').slice(0, 70)}`,
    rules: `${RULES.slice(0, index)}true${RULES.slice(index + text.length)}`,
    near: [...RULES.slice(0, index).matchAll(/(\w+)\/\{\w+\} \{/g)].pop()?.[1],
  }));
}

async function caseThatNotices({rules, near}) {
  await loadRules(rules);
  const likeliestFirst = cases.toSorted((a, b) => b.what.includes(near) - a.what.includes(near));
  for (const one of likeliestFirst) {
    if (`${await whoGetsThrough(one)}` !== `${one.who}`) {
      return one.what;
    }
  }
}

command(async () => {
  if (await caseThatNotices({rules: RULES})) {
    throw new Advice('A case fails with the rules as they are.');
  }
  const all = mutants();
  const unnoticed = [];
  for (const mutant of all) {
    const what = await caseThatNotices(mutant);
    console.log(`${mutant.place} → ${what ?? 'UNNOTICED'}`);
    if (!what) {
      unnoticed.push(mutant.place);
    }
  }
  if (unnoticed.length > 0) {
    throw new Advice(`No case notices these being weakened:\n${unnoticed.join('\n')}`);
  }
  console.log(`All ${all.length} weakened conditions were noticed.`);
});
