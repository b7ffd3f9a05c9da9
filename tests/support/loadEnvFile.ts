import { existsSync } from 'node:fs';

// Tests find PostgreSQL, Chromium and the corpus through the same .env as `npm run dev`.
if (existsSync('.env')) process.loadEnvFile();
