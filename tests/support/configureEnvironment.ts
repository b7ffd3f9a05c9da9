import { existsSync } from 'node:fs';
import path from 'node:path';

// Tests find PostgreSQL, Chromium and the corpus through the same .env as `npm run dev`.
if (existsSync('.env')) process.loadEnvFile();

// Every worker, server process and thread would otherwise strip and compile the server's source.
process.env.NODE_COMPILE_CACHE ??= path.resolve('node_modules/.cache/node');
