/** Takes the words off both ends of a line. Words that it does not know stay, and then the maths cannot be read. */
import { Unsolvable } from '../working';
import { PHRASES, type Demand, type Task } from './phrases';

/** All that the words of a line ask for. */
export interface Instruction extends Omit<Demand, 'task' | 'needs'> {
  tasks: ReadonlySet<Task>;
}

interface Cut {
  demands: Demand[];
  rest: string;
}

const MATCHERS = PHRASES.map(([pattern, meaning]) => ({
  // A point before a digit is a decimal point.
  start: new RegExp(String.raw`^(?:${pattern})(?![a-z])(?:[ :,;?]|\.(?!\d))*`, 'i'),
  end: new RegExp(String.raw`(?:^|(?:[:,;]|(?<!\.)\.)? |[:,;](?=[a-z]))(?:${pattern})[.:?!]?$`, 'i'),
  meaning,
}));

function cutLongest(text: string, edge: 'start' | 'end'): Cut | undefined {
  const cuts = MATCHERS.flatMap(({ [edge]: pattern, meaning }) => {
    const match = pattern.exec(text);
    if (!match) return [];
    const demand =
      typeof meaning === 'function' ? meaning(...match.slice(1).map((part) => part?.toLowerCase())) : meaning;
    return { demands: [demand], rest: text.replace(pattern, '').trim() };
  });
  return cuts.sort((a, b) => a.rest.length - b.rest.length)[0];
}

/** Closing brackets that hold only words: (to 2 d.p.) */
function cutAside(text: string): Cut | undefined {
  const [, rest, aside] = /^(.*?)[.,]? ?[([]([^()[\]]+)[)\]]\.?$/.exec(text) ?? [];
  const inside = aside === undefined ? undefined : cutAll(aside);
  return rest && inside?.rest === '' ? { demands: inside.demands, rest } : undefined;
}

function cutAll(text: string): Cut {
  const cut = cutLongest(text, 'start') ?? cutLongest(text, 'end') ?? cutAside(text);
  if (!cut) return { demands: [], rest: text };
  const { demands, rest } = cutAll(cut.rest);
  return { demands: [...cut.demands, ...demands], rest };
}

/** `line` has single spaces. */
export function readInstruction(line: string): { instruction: Instruction; maths: string } {
  const { demands, rest } = cutAll(line);
  const tasks = new Set<Task>();
  const details: Record<string, unknown> = {};
  for (const { task, needs, ...others } of demands) {
    if (task) tasks.add(task);
    if (needs && !needs.test(rest)) throw new Unsolvable('the words do not fit the maths');
    for (const [name, value] of Object.entries(others)) {
      details[name] ??= value;
      if (JSON.stringify(details[name]) !== JSON.stringify(value)) throw new Unsolvable('two things are asked');
    }
  }
  const instruction: Instruction = { ...details, tasks };
  const { form, rounding } = instruction;
  const lacksTarget = tasks.has('round') || (tasks.has('convert') && tasks.size === 1 && !form);
  if (lacksTarget && !rounding) throw new Unsolvable('half of an instruction');
  tasks.delete('round');
  tasks.delete('convert');
  return { instruction, maths: rest };
}

/** Refuses an instruction that asks for more than the caller is about to do. */
export function obeyOnly(
  { tasks, ...details }: Instruction,
  obeyed: readonly (Task | Exclude<keyof Instruction, 'tasks'>)[],
): void {
  const ignored = [...tasks, ...Object.keys(details)].find((asked) => !obeyed.some((each) => each === asked));
  if (ignored) throw new Unsolvable(`cannot obey ${ignored}`);
}
