import axios, { AxiosError, isAxiosError } from 'axios';
import Constants from 'expo-constants';
import { z } from 'zod';

import { reasonForStatus, type Failure } from '@/lib/scan/failure';
import type { SolutionOrFailure } from '@/lib/scan/record';
import { solveReplySchema, type SolveReply } from '@/lib/solve/reply';

const TIMEOUT_MS = 30_000;
const DEV_PORT = 8787;

/** Without the build setting, a development build uses the machine that serves its bundle, and a release has none. */
function serverAddress(): string | undefined {
  if (process.env.EXPO_PUBLIC_SOLVE_URL) return process.env.EXPO_PUBLIC_SOLVE_URL;
  if (!__DEV__) return undefined;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
  return `http://${hostname}:${DEV_PORT}`;
}

export const isScanSetUp = () => serverAddress() !== undefined;

const refusalSchema = z.object({ message: z.string().min(1).max(300) });

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return { reason: 'network' };
  if (!error.response?.status) return { reason: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' };
  const { status, data } = error.response;
  return { reason: reasonForStatus(status), message: refusalSchema.safeParse(data).data?.message };
}

const failed = (failure: Failure) => ({ status: 'failed', failure }) as const;

function readReply(reply: SolveReply | undefined, wasTyped: boolean): SolutionOrFailure {
  if (!reply) return failed({ reason: 'malformed' });
  if (!('error' in reply)) return { status: 'done', solution: reply };
  if (wasTyped) return failed({ reason: 'unsolved' });
  return failed(reply.reading ? { reason: 'doubtful', reading: reply.reading } : { reason: reply.error });
}

/** `problem` is a JPEG or a typed line. Never rejects. `onProgress` gets the share of the upload that is done. */
export async function requestSolution(
  problem: Blob | string,
  installId: string,
  onProgress: (share: number) => void,
): Promise<SolutionOrFailure> {
  const baseURL = serverAddress();
  if (!baseURL) return failed({ reason: 'not_set_up' });
  const isTyped = typeof problem === 'string';
  const form = new FormData();
  form.append('installId', installId);
  form.append(isTyped ? 'text' : 'image', problem);
  try {
    const { data } = await axios.post<unknown>('/solve', form, {
      baseURL,
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return readReply(solveReplySchema.safeParse(data).data, isTyped);
  } catch (error) {
    return failed(failureOf(error));
  }
}
