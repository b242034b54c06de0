/** The llama.cpp protocol, against a mock of its server. */
import Fastify from 'fastify';

import type { SolveReply } from '@/lib/solve/reply';
import { solveText } from '@/server/src/maths/solve-text';
import { visionSolver } from '@/server/src/solvers/vision';

const picture = { width: 8, height: 8, pixels: new Uint8Array(64) };
const UNSUPPORTED = { error: 'unsupported' } as const;
const NO_MATH = { error: 'no_math' } as const;
const OURS = solveText('2x + 3 = 11')!;

const llama = Fastify();
let next: { status: number; body: unknown } | 'silence';
let received: any;
llama.post('/v1/chat/completions', (request, reply) => {
  received = request.body;
  if (next !== 'silence') reply.code(next.status).send(next.body);
});
beforeAll(() => llama.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => llama.close());

const completion = (content: string, finish_reason = 'stop') => ({
  status: 200,
  body: { choices: [{ finish_reason, message: { role: 'assistant', content } }] },
});
const solution = (problemText: string, answer: string) => ({ problemText, steps: ['The model’s step'], answer });
const says = (fields: object, verdict = 'solved') => completion(JSON.stringify({ verdict, ...fields }));
const EMPTY = { problemText: '', steps: [], answer: '' };

function solve(reply: typeof next, ours: SolveReply = UNSUPPORTED, signal = new AbortController().signal) {
  next = reply;
  return visionSolver(llama.listeningOrigin, { solve: async () => ours, close: async () => {} }).solve(picture, signal);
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
  ['a different reading is refused', says(solution('2x+3=17', 'x = 7')), OURS, UNSUPPORTED],
  ['a wrong answer to its own transcript is refused', says(solution('6 × 7', '41')), UNSUPPORTED, UNSUPPORTED],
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

test.each([400, 500])('an error %i from the model is a 503', async (status) => {
  const body = { error: { code: status, message: 'image input is not supported', type: 'server_error' } };
  await expect(solve({ status, body })).rejects.toMatchObject({ statusCode: 503, code: 'model_unavailable' });
});

test('a silent model is given up on once nobody waits', async () => {
  await expect(solve('silence', UNSUPPORTED, AbortSignal.timeout(50))).rejects.toMatchObject({ statusCode: 503 });
});
