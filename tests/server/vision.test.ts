/** The llama.cpp protocol, against a mock of its server. */
import Fastify from 'fastify';

import type { SolveReply } from '@/lib/solve/reply';
import { solveText } from '@/server/src/maths/solve-text';
import { llamaClient } from '@/server/src/solvers/llama';
import { visionSolver } from '@/server/src/solvers/vision';

const picture = { width: 8, height: 8, pixels: new Uint8Array(64) };
const UNSUPPORTED = { error: 'unsupported' } as const;
const NO_MATH = { error: 'no_math' } as const;
const OURS = solveText('2x + 3 = 11')!;

const doubt = (reading: string) => ({ ...UNSUPPORTED, reading });

const llama = Fastify({ forceCloseConnections: true });
let next: { status: number; body: unknown } | 'silence';
let received: any;
llama.post('/v1/chat/completions', (request, reply) => {
  received = request.body;
  if (next !== 'silence') reply.code(next.status).send(next.body);
});
beforeAll(() => llama.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => llama.close());

const log = jest.spyOn(console, 'error').mockImplementation(() => {});
beforeEach(() => {
  received = undefined;
  log.mockClear();
});

const completion = (content: string, finish_reason = 'stop') => ({
  status: 200,
  body: { choices: [{ finish_reason, message: { role: 'assistant', content } }] },
});
const solution = (problemText: string, answer: string) => ({ problemText, steps: ['The model’s step'], answer });
const says = (fields: object, verdict = 'solved') => completion(JSON.stringify({ verdict, ...fields }));
const EMPTY = { problemText: '', steps: [], answer: '' };

function solve(
  reply: typeof next,
  ours: SolveReply = UNSUPPORTED,
  { problem = picture, model, msLeft = 20_000 }: any = {},
) {
  next = reply;
  const builtIn = { solve: async () => ours, isReady: () => true, close: async () => {} };
  const deadline = { signal: new AbortController().signal, msLeft: () => msLeft };
  return visionSolver(llamaClient(llama.listeningOrigin, model), builtIn).solve(problem, deadline);
}

test('it sends the picture with a schema, and passes on the solution of a word problem', async () => {
  const model = solution('Tom has 3 cats and buys 5. How many has he?', '8');
  expect(await solve(says(model))).toEqual(model);
  expect(received.messages[0].content[1].image_url.url).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(received.response_format).toMatchObject({
    type: 'json_schema',
    json_schema: { schema: { required: ['verdict', 'problemText', 'steps', 'answer'] } },
  });
});

test.each<[string, ReturnType<typeof says>, SolveReply, SolveReply]>([
  ['an agreeing answer keeps the model’s steps', says(solution('2x+3=11', '4')), OURS, solution('2x+3=11', '4')],
  ['a wrong answer to the same problem gives way to ours', says(solution('2x+3=11', 'x = 7')), OURS, OURS],
  ['a different reading goes to the student', says(solution('2x+3=17', 'x = 7')), OURS, doubt('2x+3=17')],
  [
    'its doubtful reading goes to the student',
    says({ ...EMPTY, problemText: '6 × 7' }, 'unsupported'),
    doubt('6 × 1'),
    doubt('6 × 7'),
  ],
  ['our doubtful reading stands if the model has none', says(EMPTY, 'no_math'), doubt('6 × 1'), doubt('6 × 1')],
  ['no maths is passed on', says(EMPTY, 'no_math'), NO_MATH, NO_MATH],
  ['our solution stands if the model has none', says(EMPTY, 'no_math'), OURS, OURS],
  ['an empty solution is refused', says(EMPTY), NO_MATH, UNSUPPORTED],
  ['a reply outside the schema is refused', says({ answer: 4 }), NO_MATH, UNSUPPORTED],
  ['a reply that is not JSON is refused', completion('x is 4'), NO_MATH, UNSUPPORTED],
  [
    'a cut-off reply is refused',
    completion(JSON.stringify({ verdict: 'solved', ...OURS }), 'length'),
    NO_MATH,
    UNSUPPORTED,
  ],
])('%s', async (_, reply, ours, expected) => {
  expect(await solve(reply, ours)).toEqual(expected);
});

test.each([
  '6 × 7',
  '7 × 8 =',
  '7 × 8 = ____ (2 marks)',
  'Solve 2x+3=11',
  'Q3. Kindly tell me what 7 × 8 makes',
  '(b) Hence obtain a value of x from 2x+3=11',
  'What’s 7 x 8?',
  '$7 \\times 8$',
  '\\frac{14}{2} \\cdot 8',
  '3) 7 × 8 = ?',
])('a wrong answer to “%s” is not served', async (text) => {
  expect(await solve(says(solution(text, '54')))).toEqual(doubt(text));
});

test.each([
  ['2x + 3 < 11', 'x < 4'],
  ['x + y = 5, x − y = 1', 'x = 3 and y = 2'],
  ['2^x = 8', 'x = 3'],
  ['Tom eats 3/4 of his cake. How much is left?', '1/4'],
  ['If 2x + 3 = 11, what is x + 1?', '5'],
  ['A square has a side of 7 cm. What is its area?', '49 cm²'],
])('“%s” is left to the model', async (text, answer) => {
  expect(await solve(says(solution(text, answer)))).toEqual(solution(text, answer));
});

test('a model is named only if one is set', async () => {
  await solve(says(EMPTY, 'no_math'));
  expect(received).not.toHaveProperty('model');
  await solve(says(EMPTY, 'no_math'), NO_MATH, { model: 'qwen-vl' });
  expect(received.model).toBe('qwen-vl');
});

test('a typed line goes to the model only if the rules cannot solve it, and keeps its words', async () => {
  expect(await solve('silence', OURS, { problem: '2x + 3 = 11' })).toEqual(OURS);
  expect(received).toBeUndefined();
  const problem = '2x+3 < 11';
  expect(await solve(says(solution('2x + 3 < 11', 'x < 4')), doubt(problem), { problem })).toEqual(
    solution(problem, 'x < 4'),
  );
  expect(received.messages[0].content[1]).toEqual({ type: 'text', text: problem });
});

describe.each<[string, typeof next, number]>([
  [
    'status 400',
    { status: 400, body: { error: { code: 400, message: 'secret', type: 'invalid_request_error' } } },
    20_000,
  ],
  ['status 500', { status: 500, body: { error: { code: 500, message: 'secret', type: 'server_error' } } }, 20_000],
  ['ETIMEDOUT', 'silence', 100],
])('when the model fails with %s', (cause, reply, msLeft) => {
  test.each([OURS, doubt('6 × 1')])('what the rules have is served, and the failure is logged', async (ours) => {
    expect(await solve(reply, ours, { msLeft })).toEqual(ours);
    expect(log.mock.calls).toEqual([[`The vision model failed: ${cause}`]]);
  });

  test.each([
    [picture, NO_MATH],
    ['2x < 4', doubt('2x < 4')],
  ])('a problem that needs it gets a 503', async (problem, ours) => {
    await expect(solve(reply, ours, { problem, msLeft })).rejects.toMatchObject({
      statusCode: 503,
      code: 'model_unavailable',
    });
  });
});
