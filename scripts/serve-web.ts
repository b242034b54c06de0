/** Serves the web export on loopback, for the browser tests. */
import { createServer } from 'node:http';
import sirv from 'sirv';

createServer(sirv('dist', { single: true })).listen(Number(process.env.PORT), '127.0.0.1');
