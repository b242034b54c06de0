import type { FastifyInstance } from 'fastify';
import sharp, { type Sharp } from 'sharp';

import { readSettings } from '@/server/src/settings';

export const settingsWith = (environment: Record<string, string> = {}) => readSettings({ PORT: '0', ...environment });

const FONT = require.resolve('katex/dist/fonts/KaTeX_Main-Regular.ttf');

/** Pango markup as ink on nothing, in a font that comes with the packages. */
export function printed(markup: string, margin = 80): Sharp {
  return sharp({ text: { text: markup, font: 'KaTeX_Main 64', fontfile: FONT, rgba: true, spacing: 20 } })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' })
    .png();
}

export async function onPaper(markup: string): Promise<Buffer> {
  return sharp(await printed(markup).toBuffer())
    .flatten({ background: '#eeeae0' })
    .jpeg()
    .toBuffer();
}

export const blank = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export async function post(app: FastifyInstance, fields: Record<string, Buffer | string>, init: RequestInit = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields))
    body.append(name, typeof value === 'string' ? value : new Blob([value]));
  const response = await fetch(`${app.listeningOrigin}/solve`, { method: 'POST', body, ...init });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
